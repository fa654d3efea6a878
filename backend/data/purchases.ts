import { createHash, randomInt, randomUUID } from 'node:crypto';

import type { Database } from 'better-sqlite3';

import { DEMO_ORDER_CODE } from '@/constants/backend';

/** Without 0, 1, I and O, which are mistyped for each other. Sixteen of these make 80 bits. */
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export type Purchases = {
  /** Ties an install to an order and returns its token, or null for a code that is not valid. */
  verify(installId: string, orderCode: string): string | null;
  orderOf(installId: string): string | null;
};

/** Only this digest is stored, so a copy of the database unlocks nothing. */
function orderIdOf(code: string): string {
  return createHash('sha256').update(code.toUpperCase().replace(/[\s-]/g, '')).digest('hex');
}

export function addOrder(database: Database): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join('');
  const code = Array.from({ length: 4 }, group).join('-');
  database
    .prepare('INSERT INTO orders VALUES (?, ?)')
    .run(orderIdOf(code), new Date().toISOString());
  return code;
}

export function openPurchases(database: Database, demo: boolean): Purchases {
  // The demo order is never a row, so its installs lapse when the same data is served for real.
  const isValid = (orderId: string): boolean =>
    (demo && orderId === orderIdOf(DEMO_ORDER_CODE)) ||
    database.prepare('SELECT 1 FROM orders WHERE id = ?').get(orderId) !== undefined;

  return {
    verify(installId, orderCode) {
      const orderId = orderIdOf(orderCode);
      if (!isValid(orderId)) return null;
      const token = randomUUID();
      database
        .prepare('INSERT OR REPLACE INTO installs VALUES (?, ?, ?, ?)')
        .run(installId, orderId, token, new Date().toISOString());
      return token;
    },
    orderOf(installId) {
      const install = database
        .prepare<[string], { orderId: string }>('SELECT orderId FROM installs WHERE id = ?')
        .get(installId);
      return install && isValid(install.orderId) ? install.orderId : null;
    },
  };
}
