import {
  HEARTBEAT_INTERVAL_MS,
  LIVE_EVENTS_PATH,
  UNAUTHENTICATED_CLOSE_CODE,
  type LiveEvent,
} from '@relais/contracts';
import { focusManager, onlineManager } from '@tanstack/react-query';

import type { AppServices } from '../services/app-services';
import type { Authorizer } from './auth-tokens';
import { createUnauthenticatedError } from './create-unauthenticated-error';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;
const SILENCE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

type SocketServices = Pick<AppServices, 'apiUrl' | 'createWebSocket'>;

/** Resolves when the socket closes, goes silent or is aborted; rejects when the token is refused. */
function runSocket(
  { apiUrl, createWebSocket }: SocketServices,
  accessToken: string,
  signal: AbortSignal,
  onEvent: (event: LiveEvent) => void,
): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  const socket = createWebSocket(apiUrl.replace(/^http/, 'ws') + LIVE_EVENTS_PATH);
  let silenceTimeout: ReturnType<typeof setTimeout>;

  return new Promise<void>((resolve, reject) => {
    silenceTimeout = setTimeout(resolve, SILENCE_TIMEOUT_MS);
    signal.addEventListener('abort', () => resolve());
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      clearTimeout(silenceTimeout);
      silenceTimeout = setTimeout(resolve, SILENCE_TIMEOUT_MS);
      onEvent(JSON.parse(data) as LiveEvent);
    };
    socket.onerror = () => resolve();
    socket.onclose = ({ code }) => {
      if (code !== UNAUTHENTICATED_CLOSE_CODE) return resolve();
      reject(createUnauthenticatedError(`WebSocket closed with code ${code}`));
    };
  }).finally(() => {
    clearTimeout(silenceTimeout);
    socket.onmessage = null;
    socket.close();
  });
}

/** Keeps a WebSocket open while the app is online and in the foreground. Returns its stop function. */
export function connectLiveEvents(
  services: SocketServices,
  authorizeRequest: Authorizer,
  onEvent: (event: LiveEvent) => void,
): () => void {
  let abortController = new AbortController();
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function closeConnection(): void {
    abortController.abort();
    clearTimeout(reconnectTimeout);
  }

  function handleEvent(event: LiveEvent): void {
    failureCount = 0;
    onEvent(event);
  }

  async function restartConnection(): Promise<void> {
    closeConnection();
    if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
    abortController = new AbortController();
    const { signal } = abortController;
    await Promise.allSettled([
      authorizeRequest((accessToken) => runSocket(services, accessToken, signal, handleEvent)),
    ]);
    if (signal.aborted) return;
    // Jitter spreads the reconnections that follow a server restart.
    const delayMs =
      Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount++, MAX_RECONNECT_DELAY_MS) *
      (1 + Math.random());
    reconnectTimeout = setTimeout(() => void restartConnection(), delayMs);
  }

  const subscriptions = [onlineManager, focusManager].map((manager) =>
    manager.subscribe(() => void restartConnection()),
  );
  void restartConnection();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    closeConnection();
  };
}
