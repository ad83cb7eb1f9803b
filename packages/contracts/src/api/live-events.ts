import type { Topic } from './route';

/** WebSocket endpoint. The client's first message is `{accessToken}`. */
export const LIVE_EVENTS_PATH = '/v1/live';

/** Close code for a missing, expired or revoked token. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** Interval between the server's `heartbeat` messages. */
export const HEARTBEAT_INTERVAL_MS = 25_000;

/** `ready` confirms authentication. A `change` carries ids only: the client refetches. */
export type LiveEvent =
  | { type: 'ready' }
  | { type: 'heartbeat' }
  | { type: 'change'; topics: Topic[]; resourceId?: string };
