import { addNetworkStateListener } from 'expo-network';
import { create } from 'zustand';

import { VERIFY_TIMEOUT_MS } from '@/constants/backend';
import type { Failure } from '@/lib/net/failures';
import { post } from '@/lib/net/post';
import { persistedStore } from '@/lib/storage/persistedStore';
import { licenceSchema, verifyReplySchema } from '@/schemas/licence.schema';
import { useSettings } from '@/state/settingsStore';

import { FREE, type LicenceEvent, nextLicence } from '../logic/licenceState';

const RETRY_MS = 30_000;

const stored = persistedStore('licence', licenceSchema, () => FREE);
export const useLicence = stored.useStore;

export type CheckFailure = { failure: Failure; orderCode: string };

/** How the last check with the server went. It is not kept across launches. */
export const useOrderCheck = create<{ isChecking: boolean; failed: CheckFailure | null }>(() => ({
  isChecking: false,
  failed: null,
}));

let retry: ReturnType<typeof setTimeout> | undefined;
let connection: { remove(): void } | undefined;

export function useIsPro(): boolean {
  return useLicence(({ state }) => state === 'pro');
}

function apply(event: LicenceEvent): void {
  useLicence.setState((licence) => nextLicence(licence, event));
}

function resumePendingOrder(): void {
  const isDue = useLicence.getState().state === 'pending' && !useOrderCheck.getState().isChecking;
  if (isDue) void checkOrder();
}

/** Asks the server about the stored order code. Only its refusal takes a licence away. */
export async function checkOrder(): Promise<void> {
  const { orderCode } = useLicence.getState();
  if (!orderCode) return;
  clearTimeout(retry);
  useOrderCheck.setState({ isChecking: true, failed: null });
  const outcome = await post({
    path: '/licence/verify',
    body: { installId: useSettings.getState().installId, orderCode },
    reply: verifyReplySchema,
    timeoutMs: VERIFY_TIMEOUT_MS,
  });

  if (outcome.ok) {
    const { token } = outcome.value;
    apply({ type: 'verified', orderCode, token, at: new Date().toISOString() });
  } else if (outcome.failure === 'unpaid') {
    apply({ type: 'refused', orderCode });
  } else if (outcome.failure !== 'rate_limited' && outcome.failure !== 'no_server') {
    retry = setTimeout(resumePendingOrder, RETRY_MS);
  }
  const failed = outcome.ok ? null : { failure: outcome.failure, orderCode };
  useOrderCheck.setState({ isChecking: false, failed });
}

export async function submitOrder(orderCode: string): Promise<void> {
  apply({ type: 'ordered', orderCode });
  await checkOrder();
}

/** Call once the settings are loaded. It does not wait for the server. */
export async function loadLicence(): Promise<void> {
  await stored.load();
  connection?.remove();
  connection = addNetworkStateListener(({ isConnected }) => {
    if (isConnected && useOrderCheck.getState().failed?.failure === 'offline') resumePendingOrder();
  });
  resumePendingOrder();
}
