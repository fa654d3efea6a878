import { isGridRow, splitMarked } from '../ui/marked';

test('a highlight that crosses a break is shared between the parts', () => {
  expect(splitMarked({ text: 'Best\tglide speed\t71', highlights: [[0, 10]] }, '\t')).toEqual([
    { text: 'Best', highlights: [[0, 4]] },
    { text: 'glide speed', highlights: [[0, 5]] },
    { text: '71', highlights: [] },
  ]);
});

test('rows of short cells share a grid, where the line has room for it', () => {
  const rows = ['Flaps\t0°\t30°\t60°', 'UP\t50\t54\t71', 'Power off\tonly'].map((text) =>
    splitMarked({ text, highlights: [] }, '\t')
  );
  expect(rows.map((row) => isGridRow(row, rows, 40))).toEqual([true, true, false]);
  expect(isGridRow(rows[1], rows, 12)).toBe(false);
});
