import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { LanguageCode } from '@/constants/languages';

/** A browser with no voices never answers the request for them. */
const VOICES_WAIT_MS = 3000;

/** With no `language`, it is the device's default voice. */
export type Voice = Pick<Speech.SpeechOptions, 'language' | 'voice'>;

type ListedVoice = Speech.Voice & Partial<Speech.WebVoice>;

function listVoices(): Promise<ListedVoice[]> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve([]), VOICES_WAIT_MS);
    Speech.getAvailableVoicesAsync()
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timer));
  });
}

/**
 * Engines fall back in silence, so the list decides. Some of a browser's voices send the text to
 * its maker: those are never used, and null means that there is no other.
 */
export async function findVoice(lang: LanguageCode): Promise<Voice | null> {
  const listed = await listVoices();
  const local = listed.filter(({ localService }) => localService !== false);
  if (listed.length && !local.length) return null;

  const speakers = local.filter(({ language }) => language.split(/[-_]/)[0] === lang);
  const language = speakers.length ? lang : undefined;
  // A phone picks the pilot's preferred voice for the language by itself.
  if (Platform.OS !== 'web') return { language };
  const choices = language ? speakers : local;
  return {
    language,
    voice: (choices.find(({ isDefault }) => isDefault) ?? choices[0])?.identifier,
  };
}

export function say(
  text: string,
  voice: Voice,
  rate: number
): Promise<'done' | 'stopped' | 'failed'> {
  return new Promise((resolve) => {
    Speech.speak(text, {
      ...voice,
      rate,
      // On iOS, speech then has a session of its own, which the silent switch does not mute.
      useApplicationAudioSession: false,
      onDone: () => resolve('done'),
      onStopped: () => resolve('stopped'),
      onError: () => resolve('failed'),
    });
  });
}

export function silence(): Promise<void> {
  return Speech.stop().catch(() => undefined);
}
