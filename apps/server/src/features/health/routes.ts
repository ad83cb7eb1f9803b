import { sql } from 'kysely';

import type { Feature } from '../../feature';

const PROBE_OPTIONS = { schema: { hide: true }, logLevel: 'warn' } as const;

export const healthFeature: Feature = {
  routeHandlers: [],
  registerEndpoints(httpServer, { database }) {
    httpServer.get('/health/live', PROBE_OPTIONS, () => ({ status: 'ok' }));
    httpServer.get('/health/ready', PROBE_OPTIONS, async (_request, reply) => {
      try {
        await sql`select 1`.execute(database);
        return { status: 'ok' };
      } catch {
        return reply.status(503).send({ status: 'database_unreachable' });
      }
    });
  },
};
