import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { showToast } from '@/state/toastStore';

const VERSION = 1;

export type PersistedStore<State> = {
  useStore: UseBoundStore<StoreApi<State>>;
  /** Rejects if what is stored cannot be read, and then leaves it as it is. */
  load: () => Promise<void>;
};

const storage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  setItem: (key: string, value: string) =>
    AsyncStorage.setItem(key, value).catch(() =>
      showToast('That change could not be saved. Free some space and try again.')
    ),
};

/** A store kept in AsyncStorage and checked against its schema. Write to it only once loaded. */
export function persistedStore<State extends object>(
  name: string,
  schema: z.ZodType<State>,
  initial: () => State
): PersistedStore<State> {
  let failure: unknown;
  const useStore = create<State>()(
    persist(initial, {
      name,
      version: VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      migrate: (_stored, version) => {
        throw new Error(`Unknown format ${version}`);
      },
      merge: (stored, current) => (stored === undefined ? current : schema.parse(stored)),
      onRehydrateStorage: () => (_state, error) => {
        failure = error;
      },
    })
  );
  const load = async (): Promise<void> => {
    await useStore.persist.rehydrate();
    if (failure) throw new Error(`The stored ${name} cannot be read`, { cause: failure });
  };
  return { useStore, load };
}
