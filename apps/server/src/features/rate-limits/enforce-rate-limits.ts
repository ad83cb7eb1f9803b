import { createHmac } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sql } from 'kysely';

import { HttpError } from '../../http/errors';
import type { Services } from '../../services';
import { RATE_LIMITS, type RateLimitKeys, type RateLimitName } from './rate-limits';

/** Hashed, so that the table holds no email or IP address. */
function hashKey({ config }: Services, name: string, key: string): Buffer {
  return createHmac('sha256', config.tokenSecret).update(`${name}:${key}`).digest();
}

async function countRequest(services: Services, name: RateLimitName, key: string): Promise<void> {
  const { maxCount, windowMinutes } = RATE_LIMITS[name];
  const currentTime = services.clock.getCurrentTime();
  const hasExpired = sql`counter.expires_at <= ${currentTime}`;
  const { rows } = await sql<{ requestCount: number; expiresAt: string }>`
    insert into rate_limit_counters as counter (key_hash, request_count, expires_at)
    values (${hashKey(services, name, key)}, 1, ${addMinutes(currentTime, windowMinutes)})
    on conflict (key_hash) do update set
      request_count = case when ${hasExpired} then 1 else counter.request_count + 1 end,
      expires_at = case when ${hasExpired} then excluded.expires_at else counter.expires_at end
    returning request_count, expires_at
  `.execute(services.database);

  const exceededCounter = rows.find(({ requestCount }) => requestCount > maxCount);
  if (exceededCounter) {
    const retryAfterSeconds = differenceInSeconds(exceededCounter.expiresAt, currentTime, {
      roundingMethod: 'ceil',
    });
    throw new HttpError(
      429,
      'rate_limited',
      `${name} allows ${maxCount} requests in ${windowMinutes} minutes`,
      {
        values: { retryAfterSeconds, retryAfterMinutes: Math.ceil(retryAfterSeconds / 60) },
      },
    );
  }
}

/** Counts the request in PostgreSQL, for every instance, and throws 429 above a limit. */
export async function enforceRateLimits(services: Services, keys: RateLimitKeys): Promise<void> {
  // A request that one limit refuses is not counted by the later, shared ones.
  for (const [name, key] of Object.entries(keys))
    await countRequest(services, name as RateLimitName, key);
}

/** Counts only failed attempts. Counting first keeps concurrent attempts within the limit. */
export async function limitFailedAttempts<Result>(
  services: Services,
  keys: RateLimitKeys,
  runAttempt: () => Promise<Result>,
): Promise<Result> {
  await enforceRateLimits(services, keys);
  const result = await runAttempt();
  for (const [name, key] of Object.entries(keys)) {
    await services.database
      .updateTable('rateLimitCounters')
      .set((builder) => ({ requestCount: builder('requestCount', '-', 1) }))
      .where('keyHash', '=', hashKey(services, name, key))
      .execute();
  }
  return result;
}
