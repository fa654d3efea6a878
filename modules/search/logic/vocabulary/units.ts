const PER_HOUR = '\\.?\\s?(?:/|per)[\\s.]?(?:h|hr|hour)';
const VOLUME =
  '(?:u\\.? ?s\\.? ?|imp\\.? ?)?(?:gal(?:lon)?s?|quarts?|qts?|lit(?:re|er)s?|ltrs?|l)|usg';

/** How each kind of measure is written. The first that fits wins, so "ft/min" comes before "ft". */
const UNIT_PATTERNS = {
  speed: `k[ict]as|kts?|knots?|kn|m\\.?p\\.?h|km${PER_HOUR}|kph|kmh|miles\\sper\\shour|[ic]as`,
  rate: '(?:ft|feet)\\.?\\s?(?:/|per)\\s?min(?:ute)?|fpm|m ?/ ?s(?:ec)?',
  consumption: `(?:${VOLUME}|kg|lbs?)${PER_HOUR}|gph|lph|pph`,
  rpm: 'r\\.?p\\.?m|1/min|min-1|u/min',
  temperature: '[°º˚o] ?[cf]|deg(?:rees?)?\\.? ?[cf](?:elsius|ahrenheit)?|℃|℉',
  pressure:
    'psig?|p\\.s\\.i|bars?|[khm]pa|mbar|(?:in(?:ch(?:es)?)?\\.?|"|”) ?(?:of )?(?:hg|mercury)|atm|kp/cm',
  weight: 'kgs?|kilograms?|lbs?|ibs|pounds?',
  force: 'dan|kp|lbf',
  capacity: VOLUME,
  setting: '(?:%|percent)\\s(?:of )?(?:power|bhp|mcp)',
  power: 'kw|[bs]?hp|horsepower',
  voltage: 'v(?:dc|ac)?|volts?',
  current: 'amp(?:ere)?s?|ah',
  length: 'ft|feet|foot|met(?:er|re)s?|k?m|nm|(?:nautical |statute )?miles?',
  size: '[mc]m|inch(?:es)?|in(?=\\.|\\)|\\s*$|\\s+aft)',
  time: 'sec(?:ond)?s?|min(?:ute)?s?|h(?:ou)?rs?',
  loadfactor: 'g(?!\\.w)',
  ratio: '(?::|to) ?1(?![\\d.,])',
  percent: '%|percent',
  angle: '[°º˚]|deg(?:rees?)?',
};

/** `bare` is a table's number with no unit of its own; `rule` is a permission or a prohibition; `grade` names a fuel or an oil. */
export type Measure = keyof typeof UNIT_PATTERNS | 'bare' | 'rule' | 'grade';

const MEASURES = Object.keys(UNIT_PATTERNS) as Measure[];
const UNIT = `(?:${Object.values(UNIT_PATTERNS)
  .map((pattern) => `(${pattern})`)
  .join('|')})(?![a-z])`;
const AFTER_NUMBER = new RegExp(`[ \\t\\n*¹²³-]{0,2}${UNIT}`, 'iy');
const STANDING_ALONE = new RegExp(`(?:^|[\\t([,]|[a-z.] )(?![glvm] |o)${UNIT}`, 'gi');

const measureOf = (match: RegExpMatchArray): Measure =>
  MEASURES[match.findIndex((group, at) => at > 0 && group) - 1] ?? 'bare';

/** The unit that follows a number, and where it ends. */
export function unitAfter(
  text: string,
  numberEnd: number
): { measure: Measure; end: number } | null {
  AFTER_NUMBER.lastIndex = numberEnd;
  const match = AFTER_NUMBER.exec(text);
  return match && { measure: measureOf(match), end: AFTER_NUMBER.lastIndex };
}

/** The units that a label or a column head names for its bare numbers: "Speed (mph)". */
export function unitsNamedIn(text: string): Measure[] {
  return [...text.matchAll(STANDING_ALONE)].map(measureOf).filter((measure) => measure !== 'time');
}

/** The measures in which each quantity can be stated. */
export const MEASURES_OF: Record<string, Measure[]> = {
  speed: ['speed'],
  rpm: ['rpm', 'percent'],
  temperature: ['temperature', 'angle'],
  pressure: ['pressure'],
  weight: ['weight'],
  consumption: ['consumption'],
  capacity: ['capacity'],
  altitude: ['length'],
  ceiling: ['length'],
  distance: ['length'],
  wingspan: ['length', 'size'],
  length: ['length', 'size'],
  height: ['length', 'size'],
  diameter: ['length', 'size'],
  width: ['length', 'size'],
  voltage: ['voltage'],
  current: ['current'],
  torque: ['percent', 'pressure', 'length', 'bare'],
  loadfactor: ['loadfactor', 'bare'],
  endurance: ['time'],
  angle: ['angle'],
  power: ['power', 'percent'],
};
