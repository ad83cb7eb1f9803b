import swagger from '@fastify/swagger';
import { apiRoutes, brand, getSuccessStatus, type RouteDefinition } from '@relais/contracts';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { array, mixed, number, object, string } from 'yup';

import { convertToJsonSchema } from './json-schema';

const ROUTE_NAMES = new Map(
  Object.entries<RouteDefinition>(apiRoutes).map(([name, route]) => [route, name]),
);
const BINARY_SCHEMA = { type: 'string', format: 'binary' };

const problemSchema = object({
  title: string().required(),
  status: number().integer().required(),
  code: string().required(),
  detail: string().required(),
  fieldErrors: array(
    object({ path: string().required(), code: string().required(), limit: number() }),
  ),
  values: mixed(),
});
const PROBLEM_RESPONSE = {
  description: 'RFC 9457 problem details',
  content: { 'application/problem+json': { schema: convertToJsonSchema(problemSchema) } },
};

function describeBody({ body }: RouteDefinition): FastifySchema {
  if (body !== 'multipart') return body ? { body: convertToJsonSchema(body) } : {};
  return {
    consumes: ['multipart/form-data'],
    body: { type: 'object', properties: { file: BINARY_SCHEMA }, required: ['file'] },
  };
}

function describeResponse({ response }: RouteDefinition): object {
  if (response === 'binary')
    return { content: { 'application/octet-stream': { schema: BINARY_SCHEMA } } };
  return response ? convertToJsonSchema(response) : { type: 'null' };
}

export function describeRoute(route: RouteDefinition): FastifySchema {
  return {
    operationId: ROUTE_NAMES.get(route),
    summary: route.summary,
    description: `Allowed roles: ${route.allowedRoles.join(', ')}.`,
    security: route.allowedRoles.includes('anonymous') ? [] : [{ bearerToken: [] }],
    ...(route.params && { params: convertToJsonSchema(route.params) }),
    ...(route.query && { querystring: convertToJsonSchema(route.query) }),
    ...describeBody(route),
    response: { [getSuccessStatus(route)]: describeResponse(route), default: PROBLEM_RESPONSE },
  };
}

export async function registerOpenApi(httpServer: FastifyInstance): Promise<void> {
  await httpServer.register(swagger, {
    openapi: {
      info: { title: `${brand.name} API`, version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
  });
  httpServer.get('/v1/openapi.json', { schema: { hide: true } }, () => httpServer.swagger());
}
