import type { Licence } from '@/schemas/licence.schema';

export type LicenceEvent = { orderCode: string } & (
  { type: 'ordered' } | { type: 'verified'; token: string; at: string } | { type: 'refused' }
);

export const FREE: Licence = { state: 'free', orderCode: null, token: null, verifiedAt: null };

/** No event stands for a failed call or for time passing: neither changes a licence. */
export function nextLicence(licence: Licence, event: LicenceEvent): Licence {
  const { orderCode } = event;
  if (event.type === 'ordered') {
    return licence.state === 'pro' ? licence : { ...FREE, state: 'pending', orderCode };
  }
  // A late reply about a code that has since been replaced.
  if (orderCode !== licence.orderCode) return licence;
  if (event.type === 'refused') return FREE;
  return { state: 'pro', orderCode, token: event.token, verifiedAt: event.at };
}
