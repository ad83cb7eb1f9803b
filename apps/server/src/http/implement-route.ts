import type { Readable } from 'node:stream';

import type { RouteDefinition, RouteInput, RouteOutput } from '@relais/contracts';
import type { FastifyRequest } from 'fastify';

import type { AuthenticatedUser } from '../features/auth/authenticate-user';
import type { Services } from '../services';

/** What a handler returns for a route whose response is `binary`. */
export interface Download {
  fileName: string;
  contentType: string;
  content: Buffer | Readable;
}

type RouteContext<Route extends RouteDefinition> = RouteInput<Route> & {
  services: Services;
  request: FastifyRequest;
  user: 'anonymous' extends Route['allowedRoles'][number] ? undefined : AuthenticatedUser;
};

export interface RouteHandler {
  route: RouteDefinition;
  handleRequest(context: unknown): unknown;
}

/** Binds a handler to a contract. The handler receives an authorized user and validated input. */
export function implementRoute<Route extends RouteDefinition>(
  route: Route,
  handleRequest: (
    context: RouteContext<Route>,
  ) => Promise<RouteOutput<Route, Download>> | RouteOutput<Route, Download>,
): RouteHandler {
  return { route, handleRequest };
}
