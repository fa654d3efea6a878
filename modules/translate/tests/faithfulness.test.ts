import { isFaithful } from '../logic/faithfulness';

test.each([
  ['Weight 2,550 lb, load 3.8 g', 'Gewicht 2.550 lb, Last 3,8 g'],
  ['Weight 2550 lb', 'Masse 2\u202f550 lb'],
  ['Weight 2,550.5 lb', 'Masse 2 550,5 lb'],
  ['Roll\t535\t550', 'Rollstrecke 535 550'],
  ['Range 40-85 KIAS at -20 °C', 'Plage de 40 à 85 KIAS à −20 °C'],
  ['Fly 85 kt with 10° of flap', 'フラップ１０°で85 ktで飛行'],
  ['Check both tanks at -20 °C', '在-20 °C时检查2个油箱'],
  ['No numbers here', 'Keine Zahlen hier'],
])('"%s" may become "%s"', (source, translation) => {
  expect(isFaithful(source, translation)).toBe(true);
});

test.each([
  ['a changed number', 'Speed 85 kt', 'Fahrt 58 kt'],
  ['a lost number', 'Speed 85 kt at 10°', 'Fahrt 85 kt'],
  ['a lost repeat', 'Left 26 gal, right 26 gal', 'Links 26 gal'],
  ['a lost sign', 'Minimum -20 °C', 'Mindestens 20 °C'],
  ['a lost decimal mark', 'Load 3.8 g', 'Last 38 g'],
  ['a conversion', 'Speed 85 kt', 'Fahrt 85 kt (157 km/h)'],
  ['limits that changed rows', 'VNE\t163\nVFE\t85', 'VNE\t85\nVFE\t163'],
  ['a lost ending', 'Close the door and latch it. '.repeat(20), 'Tür schließen.'],
])('%s is a failure', (_name, source, translation) => {
  expect(isFaithful(source, translation)).toBe(false);
});
