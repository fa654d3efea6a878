import type { LanguageCode } from '@/constants/languages';
import { MINUS_SIGN } from '@/modules/ask/logic/numbers';

const MINUS_WORDS: Record<LanguageCode, string> = {
  en: 'minus',
  es: 'menos',
  fr: 'moins',
  de: 'minus',
  it: 'meno',
  pt: 'menos',
  nl: 'min',
  pl: 'minus',
  zh: '负',
  ja: 'マイナス',
};

const LEADER = /[.·_]{3,}|…+|-{3,}|(?:[.·] ){2,}[.·]?/g;
const WRAPPED_LINE = /\n(?=[a-zà-ÿ][^.)])/g;
const SENTENCE_END = /\n|(?<=[^\s\d]{2}[.!?]) (?=[A-ZÀ-Þ])|(?<=[。！？])/;
const SAYS_SOMETHING = /[\dA-Za-zÀ-ӿ\u3040-\u9fff]/;
/** Far below Android's 4,000 characters, and short enough to repeat after a pause. */
const UTTERANCE = /.{1,300}(?: |$)|.{300}/g;

/** A page as short utterances. Engines skip a dash, so a minus sign is spelled out. */
export function spokenSentences(text: string, lang: LanguageCode): string[] {
  return text
    .replace(LEADER, '\t')
    .replace(MINUS_SIGN, ` ${MINUS_WORDS[lang]} `)
    .replace(WRAPPED_LINE, ' ')
    .split(SENTENCE_END)
    .map((sentence) =>
      sentence
        .split('\t')
        .map((cell) => cell.replace(/\s+/g, ' ').trim())
        .filter(Boolean)
        .join(', ')
    )
    .flatMap((sentence) => sentence.match(UTTERANCE) ?? [])
    .filter((utterance) => SAYS_SOMETHING.test(utterance));
}
