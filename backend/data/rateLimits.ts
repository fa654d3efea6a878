import type { Database } from 'better-sqlite3';
import { RateLimiterRes, RateLimiterSQLite } from 'rate-limiter-flexible';

import { RateLimitError } from '../errors';
import { HOURLY_LIMITS } from '../limits';

type LimitName = keyof typeof HOURLY_LIMITS;

/** The key that a request counts under, for each limit that applies to it. */
export type Charges = [limit: LimitName, key: string][];

export type RateLimits = {
  /** Counts against each limit in turn, and throws at the first one that is used up. */
  spend(charges: Charges): Promise<void>;
  refund(charges: Charges): Promise<void>;
};

export function openRateLimits(database: Database): RateLimits {
  const limiter = (name: LimitName): RateLimiterSQLite =>
    new RateLimiterSQLite({
      storeClient: database,
      storeType: 'better-sqlite3',
      tableName: 'rateCounters',
      tableCreated: true,
      keyPrefix: name,
      points: HOURLY_LIMITS[name],
      duration: 3600,
    });

  return {
    async spend(charges) {
      // The library's own sweep runs on a timer that would outlive the database.
      database.prepare('DELETE FROM rateCounters WHERE expire < ?').run(Date.now());
      try {
        for (const [name, key] of charges) await limiter(name).consume(key);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new RateLimitError(Math.ceil(error.msBeforeNext / 1000));
      }
    },
    async refund(charges) {
      for (const [name, key] of charges) await limiter(name).reward(key);
    },
  };
}
