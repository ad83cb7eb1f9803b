import { Client } from 'pg';

import type { Services } from '../services';
import { LIVE_EVENTS_CHANNEL, type ChannelMessage } from './publish-change';

const RECONNECT_DELAY_MS = 1000;

interface ChannelHandlers {
  onMessage: (message: ChannelMessage) => void;
  /** Called after each LISTEN. Messages published before it were not received. */
  onListening: () => void;
}

/** Keeps one LISTEN connection open, reconnecting when it drops. Returns its stop function. */
export async function listenToChannel(
  { config, logger }: Services,
  { onMessage, onListening }: ChannelHandlers,
): Promise<() => Promise<void>> {
  let client: Client;
  let reconnectTimeout: NodeJS.Timeout | undefined;
  let isStopped = false;

  function scheduleReconnection(error: Error): void {
    if (isStopped || reconnectTimeout) return;
    logger.warn(`LISTEN ${LIVE_EVENTS_CHANNEL} failed: ${error.message}`);
    void client.end();
    reconnectTimeout = setTimeout(() => {
      reconnectTimeout = undefined;
      connectClient().catch(scheduleReconnection);
    }, RECONNECT_DELAY_MS);
  }

  async function connectClient(): Promise<void> {
    client = new Client({ connectionString: config.databaseUrl, keepAlive: true });
    client.on('error', scheduleReconnection);
    client.on('notification', ({ payload = '{}' }) =>
      onMessage(JSON.parse(payload) as ChannelMessage),
    );
    await client.connect();
    await client.query(`listen ${LIVE_EVENTS_CHANNEL}`);
    onListening();
  }

  await connectClient();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimeout);
    await client.end();
  };
}
