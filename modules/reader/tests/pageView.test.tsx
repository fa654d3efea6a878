import { act, render } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { PaperProvider } from 'react-native-paper';

import { lightTheme } from '@/lib/theme';
import { useReader } from '@/state/readerStore';
import { pdfViews } from '@/tests/utils/pdfViewStandIn';

import PageView from '../ui/PageView';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

const UPRIGHT = { width: 390, height: 640 };
const ON_ITS_SIDE = { width: 844, height: 260 };

function Reader({ frame }) {
  const { page, arriveAt } = useReader();
  return (
    <PaperProvider theme={lightTheme}>
      <PageView
        fileName="a.pdf"
        page={page}
        frame={frame}
        onPage={arriveAt}
        onDrawn={jest.fn()}
        onError={jest.fn()}
      />
    </PaperProvider>
  );
}

const settle = (change) => act(async () => change?.());
const swipeTo = (page) => settle(() => pdfViews.current.show(page));
let view, pages, stopRecording;

async function show({ frame = UPRIGHT, isFocused = true }) {
  useIsFocused.mockReturnValue(isFocused);
  await settle(() => view.rerender(<Reader frame={frame} />));
}

beforeEach(async () => {
  useIsFocused.mockReturnValue(true);
  useReader.getState().open('manual', 57);
  pages = new Set();
  stopRecording = useReader.subscribe(({ page }) => pages.add(page));
  pdfViews.loads = 0;
  view = render(<Reader frame={UPRIGHT} />);
  await settle();
});
afterEach(() => stopRecording());

test('the page 1 that loading reports does not move the place', () => {
  expect(pdfViews.current.shown).toBe(57);
  expect([...pages]).toEqual([]);
});

test('a swipe moves the place without a reload, so the zoom stays', async () => {
  pdfViews.current.zoom = 3;
  await swipeTo(58);
  expect(useReader.getState().page).toBe(58);
  expect(pdfViews).toMatchObject({ loads: 1, current: { zoom: 3 } });
});

test('the page buttons turn without a reload, and a swipe still counts afterwards', async () => {
  await settle(() => useReader.getState().turnTo(58));
  expect(pdfViews).toMatchObject({ loads: 1, current: { shown: 58 } });
  await swipeTo(57);
  expect(useReader.getState().page).toBe(57);
});

test('rotation keeps the page that was swiped to', async () => {
  await swipeTo(58);
  await show({ frame: ON_ITS_SIDE });
  expect(pdfViews.current.shown).toBe(58);
  expect([...pages]).toEqual([58]);
});

test('a jump from a covering screen survives its closing', async () => {
  await show({ isFocused: false });
  pdfViews.current.cover();
  await settle(() => useReader.getState().jumpTo(8));
  await show({});
  await settle(() => pdfViews.current.uncover());
  expect(pdfViews.current.shown).toBe(8);
  expect([...pages]).toEqual([8]);
});

test('a link inside the PDF can be returned from', async () => {
  await swipeTo(101);
  await settle(() => useReader.getState().returnFromJump());
  expect(pdfViews.current.shown).toBe(57);
});
