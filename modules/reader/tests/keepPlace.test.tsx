import { AppState } from 'react-native';

import { changeManual } from '@/modules/library/data/libraryStore';
import { useReader } from '@/state/readerStore';
import { useToast } from '@/state/toastStore';

import { keepPlace } from '../data/keepPlace';

jest.mock('@/modules/library/data/libraryStore');
jest.useFakeTimers();

const savedPages = () => changeManual.mock.calls.flatMap(([, { lastPage }]) => lastPage ?? []);
let stop;

beforeEach(() => {
  changeManual.mockReset().mockResolvedValue();
  AppState.addEventListener.mockReturnValue({ remove: jest.fn() });
  useReader.getState().open('manual', 1);
  stop = keepPlace('manual');
  useReader.getState().turnTo(2);
});
afterEach(() => stop());

test('the page is written 500 ms after the last change', () => {
  jest.advanceTimersByTime(400);
  useReader.getState().turnTo(3);
  jest.advanceTimersByTime(499);
  expect(savedPages()).toEqual([]);
  jest.advanceTimersByTime(1);
  expect(savedPages()).toEqual([3]);
});

test('leaving the Reader writes it at once', () => {
  stop();
  expect(savedPages()).toEqual([2]);
});

test('going to the background writes it at once', () => {
  AppState.addEventListener.mock.lastCall[1]('background');
  expect(savedPages()).toEqual([2]);
});

test("another manual's page is never written to this one", () => {
  useReader.getState().open('other', 90);
  stop();
  expect(savedPages()).toEqual([2]);
});

test('a failed write is shown', async () => {
  changeManual.mockRejectedValue(new Error('database or disk is full'));
  await jest.advanceTimersByTimeAsync(500);
  expect(useToast.getState().toast.message).toMatch(/place could not be saved/);
});
