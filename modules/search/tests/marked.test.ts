import { splitMarked } from '../ui/marked';

test('a highlight that crosses a break is shared between the parts', () => {
  expect(splitMarked({ text: 'Best\tglide speed\t71', highlights: [[0, 10]] }, '\t')).toEqual([
    { text: 'Best', highlights: [[0, 4]] },
    { text: 'glide speed', highlights: [[0, 5]] },
    { text: '71', highlights: [] },
  ]);
});
