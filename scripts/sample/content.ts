/** The words of the sample manual. The aircraft and all its figures are invented. */

/** A paragraph, or a table row as its cells. */
export type Line = string | string[];

type Topic = { title: string; lines: Line[] };

export type Chapter = { title: string; firstPage: number; topics: Topic[] };

export const AIRCRAFT = 'Tern T2';
export const PAGE_COUNT = 120;

function checklist(title: string, ...steps: [item: string, action: string][]): Topic {
  return { title, lines: steps.map(([item, action], index) => [`${index + 1}. ${item}`, action]) };
}

const general: Topic[] = [
  {
    title: 'Introduction',
    lines: [
      'The Tern T2 is an invented two-seat aeroplane with a low wing and fixed wheels.',
      'This manual exists to try the reader. None of its figures describes a real aircraft.',
    ],
  },
  {
    title: 'Dimensions',
    lines: [
      ['Wing span', '9.6 m'],
      ['Length', '7.1 m'],
      ['Height', '2.4 m'],
      ['Wing area', '12.8 m²'],
    ],
  },
  {
    title: 'Definitions',
    lines: [
      ['KIAS', 'Indicated airspeed in knots'],
      ['KCAS', 'Calibrated airspeed in knots'],
      ['OAT', 'Outside air temperature'],
      ['Arm', 'Distance from the datum'],
    ],
  },
];

const limitations: Topic[] = [
  { title: 'Scope', lines: ['The pilot must observe every limit that this chapter states.'] },
  {
    title: 'Airspeed limits',
    lines: [
      ['VNE Never exceed speed', '163 KIAS'],
      ['VNO Maximum structural cruising speed', '128 KIAS'],
      ['VA Manoeuvring speed', '104 KIAS'],
      ['VFE Maximum flap extended speed', '87 KIAS'],
      'Never exceed these speeds in any operation.',
    ],
  },
  {
    title: 'Engine limits',
    lines: [
      ['Maximum engine speed', '2,650 RPM'],
      ['Maximum cylinder head temperature', '238 °C'],
      ['Maximum oil temperature', '118 °C'],
      ['Minimum oil pressure', '1.8 bar'],
      ['Maximum oil pressure', '6.4 bar'],
    ],
  },
  {
    title: 'Weight limits',
    lines: [
      ['Maximum take-off weight', '780 kg'],
      ['Maximum landing weight', '760 kg'],
      ['Maximum baggage weight', '25 kg'],
    ],
  },
  {
    title: 'Fuel',
    lines: [
      ['Total fuel capacity', '112 litres'],
      ['Usable fuel', '106 litres'],
      ['Unusable fuel', '6 litres'],
    ],
  },
  {
    title: 'Load factors',
    lines: [
      ['Limit load factor, flaps up', '+4.2 g / -1.7 g'],
      ['Limit load factor, flaps down', '+2.0 g / 0 g'],
    ],
  },
  {
    title: 'Operating limits',
    lines: [
      ['Maximum operating altitude', '14,000 ft'],
      ['Maximum demonstrated crosswind', '17 kt'],
    ],
  },
];

const emergencies: Topic[] = [
  { title: 'Emergency speeds', lines: [['Best glide speed', '71 KIAS']] },
  checklist(
    'Engine failure after take-off',
    ['Nose', 'LOWER'],
    ['Fuel selector', 'OFF'],
    ['Ignition', 'OFF'],
    ['Landing', 'STRAIGHT AHEAD']
  ),
  checklist(
    'Engine fire in flight',
    ['Fuel selector', 'OFF'],
    ['Throttle', 'FULL'],
    ['Cabin heat', 'CLOSED'],
    ['Ignition', 'OFF'],
    ['Forced landing', 'CARRY OUT']
  ),
  checklist(
    'Spin recovery',
    ['Throttle', 'IDLE'],
    ['Ailerons', 'NEUTRAL'],
    ['Rudder', 'FULL OPPOSITE'],
    ['Stick', 'FORWARD']
  ),
  checklist(
    'Alternator failure',
    ['Alternator switch', 'OFF, THEN ON'],
    ['Electrical load', 'REDUCE']
  ),
];

const normal: Topic[] = [
  {
    title: 'Speeds for normal operation',
    lines: [
      ['VR Rotation speed', '52 KIAS'],
      ['VX Best angle of climb speed', '62 KIAS'],
      ['VY Best rate of climb speed', '74 KIAS'],
    ],
  },
  checklist(
    'Preflight inspection',
    ['Control locks', 'REMOVE'],
    ['Fuel drains', 'SAMPLE'],
    ['Pitot cover', 'REMOVE']
  ),
  checklist(
    'Engine start',
    ['Parking brake', 'SET'],
    ['Propeller area', 'CLEAR'],
    ['Starter', 'ENGAGE']
  ),
  checklist('Balked landing', ['Throttle', 'FULL'], ['Flaps', 'RETRACT IN STAGES']),
];

const performance: Topic[] = [
  {
    title: 'Stall speeds',
    lines: [
      ['VS1 Stall speed, flaps up', '49 KIAS'],
      ['VS0 Stall speed, flaps down', '43 KIAS'],
    ],
  },
];

export const CHAPTERS: Chapter[] = [
  { title: 'General', firstPage: 3, topics: general },
  { title: 'Limitations', firstPage: 7, topics: limitations },
  { title: 'Emergency Procedures', firstPage: 17, topics: emergencies },
  { title: 'Normal Procedures', firstPage: 31, topics: normal },
  { title: 'Performance', firstPage: 51, topics: performance },
  { title: 'Weight and Balance', firstPage: 71, topics: [] },
  { title: 'Systems', firstPage: 81, topics: [] },
  {
    title: 'Servicing',
    firstPage: 105,
    topics: [{ title: 'Tyres', lines: [['Tyre pressure', '2.2 bar']] }],
  },
];

const PARTS = ['canopy', 'trim tab', 'brake line', 'seat rail', 'cowling', 'wheel fairing', 'vent'];
const REMARKS = [
  'is described in the maintenance record',
  'should be looked at before a long journey',
  'can be reached without tools',
  'is kept clean with water and a soft cloth',
  'has no effect on handling',
];

/** Prose for the pages between topics, different on each. */
export function notesFor(pageNo: number): Line[] {
  return Array.from({ length: 9 }, (_, line) => {
    const part = PARTS[(pageNo + line) % PARTS.length];
    return `The ${part} ${REMARKS[(pageNo * 3 + line) % REMARKS.length]}.`;
  });
}
