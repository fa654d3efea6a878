import { conceptNames, conceptSet, conceptsOf } from '../concepts';
import { valueWord } from '../structure/values';
import { tokenize } from '../tokens';
import { type Topic, TOPICS } from '../vocabulary/topics';

import { NEUTRAL, PROCEDURAL, QUALIFIER, QUANTITIES, SUBJECT } from './wordClasses';

/** One way in which a manual may state what a query asks for. */
export type Reading = {
  seeks: 'value' | 'procedure';
  /** The concepts that a passage must hold. */
  required: string[];
  /** The concepts that the pilot typed. */
  typed: string[];
  /** The concepts that it may hold at no cost. */
  welcome: Set<string>;
  never: Set<string>;
  /** The value words that answer it; empty for any. */
  values: string[];
  /** The query asks for a maximum, which a list of limits need not say in so many words. */
  wantsMaximum: boolean;
  doubt: number;
};

const VAGUE = conceptSet('speed weight pressure temperature rpm capacity distance altitude angle');
/** A heading may be "Unlocked door" for a door open in flight, or "Oil temperature" for a high one. */
const LOOSER_TITLES = new Map<string, { instead?: string[]; never?: string }>([
  ['flight', { never: 'ground start takeoff taxi' }],
  ['after', { never: 'before run roll' }],
  ['high', { never: 'low' }],
  ['low', { never: 'high' }],
  ['jam', { instead: ['failure'] }],
  ['overheat', { instead: ['temperature'], never: 'low' }],
]);
/** One everyday word, such as "fuel", gets a card only from a passage that is called just that. */
const ONE_WORD_DOUBT = 2;
/** Just enough for the pilot's own words to win a tie. */
const OTHER_NAME_DOUBT = 0.05;
const LOOSE_NAME_DOUBT = 1.2;
const UNSURE_INTENT_DOUBT = 1;

const phrasesOf = (list: string): string[] => list.split(', ');
type Asked = { topic: Topic; names: string[] };

const ASKED: Asked[] = TOPICS.flatMap((topic) =>
  phrasesOf(topic.asked).map((phrase) => ({ topic, names: conceptNames(phrase) }))
);

export function queryConcepts(query: string): string[] {
  return [...new Set(conceptsOf(query, tokenize(query)).map(({ name }) => name))];
}

const isNeeded = (name: string): boolean => !NEUTRAL.has(name) && name !== 'maximum';

/** A query is about a topic if it has the topic's words, and its others do not lead elsewhere. */
function isAbout(names: string[], { topic: { measures, never }, names: asked }: Asked): boolean {
  if (!asked.every((name) => names.includes(name))) return false;
  const rest = names.filter((name) => !asked.includes(name));
  if (!measures)
    return !rest.some((name) => QUANTITIES.has(name) || name === 'maximum' || name === 'limit');
  const banned = conceptSet(never);
  return rest.every((name) => {
    // "Crosswind" is a limit and "crosswind procedure" is not, but there is a wind limit for a start.
    const asksProcedure = asked.length === 1 && PROCEDURAL.has(name) && name !== 'start';
    const isSameQuantity =
      QUANTITIES.get(name)?.some((measure) => measures.includes(measure)) ?? true;
    return isSameQuantity && !asksProcedure && !banned.has(name);
  });
}

/** The topic that explains most of the query. */
function topicOf(names: string[]): Asked | undefined {
  const fit = (asked: Asked): number =>
    asked.names.length + asked.names.filter(isNeeded).length * 2;
  return ASKED.filter((asked) => isAbout(names, asked)).sort((a, b) => fit(b) - fit(a))[0];
}

function topicReadings(names: string[], topic: Topic, asked: string[]): Reading[] {
  const isImplied = (name: string): boolean => !!topic.measures && QUANTITIES.has(name);
  const rest = names.filter((name) => !asked.includes(name) && isNeeded(name) && !isImplied(name));
  const stated = phrasesOf(topic.stated ?? topic.asked).map((phrase) => ({
    isLoose: phrase.startsWith('~'),
    names: conceptNames(phrase.replace('~', '')),
  }));
  const welcome = [
    ...names,
    ...stated.flatMap((phrase) => (phrase.isLoose ? [] : phrase.names)),
    ...conceptSet(topic.with),
  ];
  const never = new Set([...conceptSet(topic.never)].filter((name) => !names.includes(name)));
  if (!topic.measures) stated.push({ isLoose: false, names: asked.filter(isNeeded) });
  return stated.map((phrase) => ({
    seeks: topic.measures ? 'value' : 'procedure',
    required: [...new Set([...phrase.names, ...rest])],
    typed: names,
    welcome: new Set([...welcome, ...phrase.names]),
    never,
    values: (topic.measures ?? []).map(valueWord),
    wantsMaximum: names.includes('maximum') && !(phrase.isLoose && asked.includes('maximum')),
    doubt: phrase.isLoose
      ? LOOSE_NAME_DOUBT
      : phrase.names.every((name) => names.includes(name))
        ? 0
        : OTHER_NAME_DOUBT,
  }));
}

/** A query that names no topic is taken at its word. */
function plainReadings(names: string[]): Reading[] {
  const required = names.filter(isNeeded);
  if (!required.length) return [];
  const quantity = required.findLast((name) => QUANTITIES.has(name));
  const wantsMaximum = names.includes('maximum');
  const asksLimit = wantsMaximum || names.includes('limit') || names.includes('minimum');
  const isOutOfRange = !!quantity && (names.includes('low') || names.includes('high'));
  const asksProcedure = !asksLimit && (isOutOfRange || names.some((name) => PROCEDURAL.has(name)));
  const shared = {
    required,
    typed: names,
    welcome: new Set(names),
    never: new Set<string>(),
    wantsMaximum,
  };
  const values = (QUANTITIES.get(quantity ?? '') ?? []).map(valueWord);
  const value: Reading = { ...shared, seeks: 'value', values, doubt: 0 };
  const procedure: Reading = { ...shared, seeks: 'procedure', values: [], doubt: 0 };
  if (asksProcedure)
    return quantity && !isOutOfRange
      ? [procedure, { ...value, doubt: UNSURE_INTENT_DOUBT }]
      : [procedure];
  const isOneWord = required.length === 1;
  // "Speed" or "weight" alone names no one limit.
  if (isOneWord && !asksLimit && VAGUE.has(quantity ?? '')) return [];
  if (asksLimit || quantity) return [value];
  if (!isOneWord) return [procedure, { ...value, doubt: UNSURE_INTENT_DOUBT }];
  const exactly = { doubt: ONE_WORD_DOUBT, never: new Set([...VAGUE, 'emergency']) };
  return [
    { ...procedure, ...exactly },
    ...(required.some((name) => SUBJECT.has(name) || QUALIFIER.has(name))
      ? []
      : [{ ...value, ...exactly }]),
  ];
}

/** What a title may say beside the wanted words: most procedures are flown, and smoke goes with fire. */
function companionsOf({ required }: Reading): string[] {
  const isBurning = required.includes('fire') || required.includes('smoke');
  return [
    ...(required.includes('ground') ? [] : ['flight']),
    ...(isBurning ? ['fire', 'smoke'] : []),
  ];
}

/** A title may leave a word unsaid or say it more broadly, so long as it does not say the opposite. */
function withLooserTitles(reading: Reading): Reading[] {
  if (reading.seeks !== 'procedure') return [reading];
  const welcome = new Set([...reading.welcome, ...companionsOf(reading)]);
  const looser = reading.required.flatMap((word) => {
    const loosening = LOOSER_TITLES.get(word);
    const required = [
      ...reading.required.filter((name) => name !== word),
      ...(loosening?.instead ?? []),
    ];
    // Any title may mention RPM, so there "low" and "high" are all that tells them apart.
    if (!loosening || required.length < 2 || required.includes('rpm')) return [];
    return {
      ...reading,
      required,
      welcome: new Set([...welcome, ...required]),
      never: new Set([...reading.never, ...conceptSet(loosening.never)]),
      doubt: reading.doubt + LOOSE_NAME_DOUBT,
    };
  });
  return [{ ...reading, welcome }, ...looser];
}

/** Whether the word is by itself a whole name for a limit or procedure, as "vlo" is. */
export const namesTopic = (word: string): boolean => topicOf(conceptNames(word)) !== undefined;

export function readingsOf(query: string): Reading[] {
  const names = queryConcepts(query);
  const found = topicOf(names);
  const readings = found ? topicReadings(names, found.topic, found.names) : plainReadings(names);
  const asksRule = names.includes('permitted') || names.includes('prohibited');
  if (asksRule && !readings.some(({ values }) => values.length)) {
    return plainReadings([...names.filter((name) => name !== 'prohibited'), 'limit']).map(
      (reading) => ({ ...reading, values: [valueWord('rule')] })
    );
  }
  return readings.flatMap(withLooserTitles);
}
