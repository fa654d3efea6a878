import { create } from 'zustand';

import { LANGUAGE_NAMES, type LanguageCode } from '@/constants/languages';
import type { PageRange } from '@/modules/sections/logic/sectionRange';
import { useReader } from '@/state/readerStore';
import { useSettings } from '@/state/settingsStore';
import { showToast } from '@/state/toastStore';

import { spokenSentences } from '../logic/sentences';

import { findVoice, say, silence, type Voice } from './speech';

export type Reading = PageRange & {
  textOf: (pageNo: number) => Promise<string>;
  /** A translation's language, which overrides the chosen voice. */
  lang?: LanguageCode;
};

type Place = { pageNo: number; sentence: number };

type PlayerState = {
  isOpen: boolean;
  isPlaying: boolean;
  scope: 'page' | 'section';
  voiceLang: LanguageCode;
  /** Null when stopped. A pause keeps it. */
  current: { reading: Reading; place: Place } | null;
};

export const usePlayer = create<PlayerState>(() => ({
  isOpen: false,
  isPlaying: false,
  scope: 'page',
  voiceLang: 'en',
  current: null,
}));

const CANNOT_SPEAK = 'Speech is unavailable. Check the voices in your device’s settings.';

/** Grows at each start and halt, so that an earlier run ignores the engine's late events. */
let latestRun = 0;

/** Android's engine cannot pause, so a pause stops it and Play repeats the sentence. */
export function pause(): void {
  if (!usePlayer.getState().isPlaying) return;
  latestRun++;
  usePlayer.setState({ isPlaying: false });
  void silence();
}

export function stop(): void {
  pause();
  usePlayer.setState({ current: null });
}

async function chooseVoice(lang: LanguageCode): Promise<Voice> {
  const voice = await findVoice(lang);
  if (!voice) throw new Error('No voice on this device');
  if (!voice.language) showToast(`No ${LANGUAGE_NAMES[lang]} voice; using the device default`);
  return voice;
}

async function speakFrom(reading: Reading, from: Place, isLive: () => boolean): Promise<void> {
  const lang = reading.lang ?? usePlayer.getState().voiceLang;
  await silence();
  let voice: Voice | undefined;

  for (let pageNo = from.pageNo; pageNo <= reading.last; pageNo++) {
    const sentences = spokenSentences(await reading.textOf(pageNo), lang);
    if (!isLive()) return;
    if (!sentences.length) continue;
    useReader.getState().turnTo(pageNo);
    voice ??= await chooseVoice(lang);

    for (const [sentence, words] of sentences.entries()) {
      if (pageNo === from.pageNo && sentence < from.sentence) continue;
      if (!isLive()) return;
      usePlayer.setState({ current: { reading, place: { pageNo, sentence } } });
      const ending = await say(words, voice, useSettings.getState().speechRate);
      if (!isLive()) return;
      if (ending === 'failed') throw new Error('The speech engine failed');
      if (ending === 'stopped') return pause();
    }
  }
  if (!voice) showToast('No text here to read aloud');
  stop();
}

export function play(
  reading: Reading,
  place: Place = { pageNo: reading.first, sentence: 0 }
): void {
  const run = ++latestRun;
  const isLive = (): boolean => run === latestRun;
  usePlayer.setState({ isPlaying: true, current: { reading, place } });
  speakFrom(reading, place, isLive).catch(() => {
    if (!isLive()) return;
    pause();
    showToast(CANNOT_SPEAK);
  });
}

export function resume(): void {
  const { current } = usePlayer.getState();
  if (current) play(current.reading, current.place);
}

export function setScope(scope: PlayerState['scope']): void {
  if (scope !== usePlayer.getState().scope) stop();
  usePlayer.setState({ scope });
}

export function setVoiceLang(voiceLang: LanguageCode): void {
  usePlayer.setState({ voiceLang });
  if (usePlayer.getState().isPlaying) resume();
}

export function openReadAloud(): void {
  usePlayer.setState({ isOpen: true });
}

export function closeReadAloud(): void {
  stop();
  usePlayer.setState({ isOpen: false });
}
