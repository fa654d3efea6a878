import { MAX_TITLE_CHARS } from '@/constants/limits';

import { manualTitle } from '../logic/titles';

it.each([
  ['Trainer_POH rev 4.PDF', 'Trainer POH rev 4'],
  ['no extension', 'no extension'],
  ['../50% "off" #2\n.pdf', '../50% "off" #2'],
  ['.pdf', 'Untitled manual'],
  ['飛行規程 🛩.pdf', '飛行規程 🛩'],
  [`${'a'.repeat(MAX_TITLE_CHARS - 1)}🛩.pdf`, 'a'.repeat(MAX_TITLE_CHARS - 1)],
])('titles %j', (fileName, title) => {
  expect(manualTitle(fileName)).toBe(title);
});
