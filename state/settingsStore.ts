import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { LANGUAGE_CODES } from '@/constants/languages';
import { persistedStore } from '@/lib/storage/persistedStore';
import { type Settings, settingsSchema } from '@/schemas/settings.schema';

function firstSettings(): Settings {
  const deviceLanguage = getLocales()[0].languageCode;
  return {
    noticeAcceptedAt: null,
    translateLang: LANGUAGE_CODES.find((code) => code === deviceLanguage) ?? 'en',
    speechRate: 1,
    installId: randomUUID(),
    openManualId: null,
  };
}

export const { useStore: useSettings, load: loadSettings } = persistedStore(
  'settings',
  settingsSchema,
  firstSettings
);
