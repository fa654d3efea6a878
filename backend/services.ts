import type { Purchases } from './data/purchases';
import type { RateLimits } from './data/rateLimits';
import { ApiError } from './errors';
import type { LanguageModel } from './model/languageModel';

export type Services = {
  purchases: Purchases;
  rateLimits: RateLimits;
  model: LanguageModel | null;
  demo: boolean;
  trustProxy: boolean;
};

export function requireOrder({ purchases }: Services, installId: string): string {
  const orderId = purchases.orderOf(installId);
  if (!orderId) throw new ApiError('purchase_required');
  return orderId;
}
