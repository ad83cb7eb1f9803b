import type { Timestamp } from '../../database/column-types';

export interface RateLimitsTables {
  rateLimitCounters: { keyHash: Buffer; requestCount: number; expiresAt: Timestamp };
}
