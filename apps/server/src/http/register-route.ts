import { getSuccessStatus, type RouteDefinition } from '@relais/contracts';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { authenticateUser, type AuthenticatedUser } from '../features/auth/authenticate-user';
import type { Services } from '../services';
import { ForbiddenError, UnauthenticatedError } from './errors';
import type { Download, RouteHandler } from './implement-route';
import { describeRoute } from './open-api';
import { validateInput } from './validate-input';

async function authorizeRequest(
  services: Services,
  { allowedRoles, allowsPendingDeletion }: RouteDefinition,
  request: FastifyRequest,
): Promise<AuthenticatedUser | undefined> {
  if (allowedRoles.includes('anonymous')) return undefined;
  const accessToken = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!accessToken) throw new UnauthenticatedError('The Authorization header has no bearer token');
  const user = await authenticateUser(services, accessToken);
  if (user.deletionRequestedAt && !allowsPendingDeletion)
    throw new ForbiddenError('own_deletion_pending', `User ${user.id} has a deletion request`);
  const isAllowed =
    allowedRoles.includes(user.role) ||
    (user.isAdministrator && allowedRoles.includes('administrator'));
  if (!isAllowed)
    throw new ForbiddenError(
      'forbidden',
      `User has role ${user.role}; expected ${allowedRoles.join(' or ')}`,
    );
  return user;
}

function sendDownload(
  reply: FastifyReply,
  { fileName, contentType, content }: Download,
): FastifyReply {
  // RFC 8187 also reserves the four characters that encodeURIComponent leaves.
  const encodedFileName = encodeURIComponent(fileName).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
  return reply
    .type(contentType)
    .header('content-disposition', `attachment; filename*=UTF-8''${encodedFileName}`)
    .send(content);
}

export function registerRoute(
  httpServer: FastifyInstance,
  services: Services,
  routeHandler: RouteHandler,
): void {
  const { route } = routeHandler;
  httpServer.route({
    method: route.method,
    url: route.path,
    schema: describeRoute(route),
    async handler(request, reply) {
      const user = await authorizeRequest(services, route, request);
      const output = await routeHandler.handleRequest({
        services,
        request,
        user,
        params:
          route.params && validateInput<unknown>(route.params, { ...(request.params as object) }),
        query: route.query && validateInput<unknown>(route.query, { ...(request.query as object) }),
        body:
          typeof route.body === 'object'
            ? validateInput<unknown>(route.body, request.body)
            : undefined,
      });
      reply.status(getSuccessStatus(route)).header('cache-control', 'no-store');
      return route.response === 'binary'
        ? sendDownload(reply, output as Download)
        : reply.send(output);
    },
  });
}
