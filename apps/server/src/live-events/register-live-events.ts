import websocket, { type WebSocket } from '@fastify/websocket';
import {
  HEARTBEAT_INTERVAL_MS,
  LIVE_EVENTS_PATH,
  UNAUTHENTICATED_CLOSE_CODE,
  type LiveEvent,
} from '@relais/contracts';
import type { FastifyInstance } from 'fastify';

import { authenticateUser } from '../features/auth/authenticate-user';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { listenToChannel } from './listen-to-channel';
import type { ChannelMessage } from './publish-change';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAX_MESSAGE_SIZE_BYTES = 4096;
/** RFC 6455 registry: "service restart"; the client reconnects. */
const RECONNECT_CLOSE_CODE = 1012;

function sendEvent(socket: WebSocket, event: LiveEvent): void {
  socket.send(JSON.stringify(event));
}

/** Relays PostgreSQL notifications to this instance's authenticated WebSockets. */
export async function registerLiveEvents(
  httpServer: FastifyInstance,
  services: Services,
): Promise<void> {
  await httpServer.register(websocket, { options: { maxPayload: MAX_MESSAGE_SIZE_BYTES } });
  const allSockets = httpServer.websocketServer.clients;
  /** Keyed by user id, and for staff also by branch id. */
  const socketsByRecipientId = new Map<string | undefined, Set<WebSocket>>();
  const getSockets = (recipientId: string | undefined): WebSocket[] => [
    ...(socketsByRecipientId.get(recipientId) ?? []),
  ];

  function subscribeSocket(socket: WebSocket, recipientId: string): void {
    const sockets = socketsByRecipientId.get(recipientId) ?? new Set();
    socketsByRecipientId.set(recipientId, sockets.add(socket));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) socketsByRecipientId.delete(recipientId);
    });
  }

  async function authenticateSocket(socket: WebSocket, message: Buffer): Promise<void> {
    const { accessToken } = JSON.parse(message.toString()) as { accessToken: string };
    const user = await authenticateUser(services, accessToken);
    if (socket.readyState !== socket.OPEN) return;
    socket.setMaxListeners(socket.getMaxListeners() + user.staffBranchIds.length);
    for (const recipientId of [user.id, ...user.staffBranchIds])
      subscribeSocket(socket, recipientId);
    sendEvent(socket, { type: 'ready' });
  }

  function relayMessage(message: ChannelMessage): void {
    if (message.type === 'disconnect') {
      for (const socket of getSockets(message.userId)) socket.close(RECONNECT_CLOSE_CODE);
      return;
    }
    const { topics, resourceId, userId, branchId } = message;
    for (const socket of new Set([...getSockets(userId), ...getSockets(branchId)])) {
      sendEvent(socket, { type: 'change', topics, resourceId });
    }
  }

  // The token is the first message rather than part of the URL, which proxies log.
  httpServer.get(LIVE_EVENTS_PATH, { websocket: true, schema: { hide: true } }, (socket) => {
    const timeout = setTimeout(
      () => socket.close(UNAUTHENTICATED_CLOSE_CODE),
      AUTHENTICATION_TIMEOUT_MS,
    ).unref();
    socket.once('message', (message: Buffer) => {
      clearTimeout(timeout);
      authenticateSocket(socket, message).catch((error: unknown) =>
        socket.close(
          error instanceof HttpError ? UNAUTHENTICATED_CLOSE_CODE : RECONNECT_CLOSE_CODE,
        ),
      );
    });
  });

  const stopListening = await listenToChannel(services, {
    onMessage: relayMessage,
    // Clients refetch when they reconnect, which recovers the events that this instance missed.
    onListening: () => allSockets.forEach((socket) => socket.close(RECONNECT_CLOSE_CODE)),
  });
  const heartbeatInterval = setInterval(
    () => allSockets.forEach((socket) => sendEvent(socket, { type: 'heartbeat' })),
    HEARTBEAT_INTERVAL_MS,
  );
  httpServer.addHook('onClose', async () => {
    clearInterval(heartbeatInterval);
    await stopListening();
  });
}
