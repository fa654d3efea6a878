import { withoutRepeatedTitle } from '../logic/repeatedTitle';

test.each([
  ['Petrel Handbook', 2, false],
  ['Petrel Handbook', 1, true],
  ['WARNING', 4, true],
  ['Flaps 10', 4, true],
])('"%s", which opens %i pages nearby, is heard: %s', (first, repeats, isHeard) => {
  const nearby = Array<string>(repeats).fill(`${first}\nOther words`);
  expect(withoutRepeatedTitle(`${first}\nFuel on`, nearby)).toBe(
    isHeard ? `${first}\nFuel on` : 'Fuel on'
  );
});
