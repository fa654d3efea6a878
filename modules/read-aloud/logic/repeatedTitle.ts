const MIN_REPEATS = 2;
/** Heard on every page, however often they repeat. */
const MATTERS = /\b\d|warning|caution|danger|note|\bnot\b|never/i;

/** Drops a first line that also opens the pages nearby: a running header in unfamiliar words. */
export function withoutRepeatedTitle(text: string, nearby: string[]): string {
  const [first = '', ...rest] = text.split('\n');
  const repeats = nearby.filter((other) => other.startsWith(`${first}\n`)).length;
  return repeats >= MIN_REPEATS && !MATTERS.test(first) ? rest.join('\n') : text;
}
