import { features } from './features';
import { createHttpServer } from './http/create-http-server';
import { startJobRunner } from './jobs/job-runner';
import { exitWithError } from './operator-error';
import type { Services } from './services';

export interface Server {
  url: string;
  /** Finishes the running requests and jobs, then closes every connection. */
  stopServer(): Promise<void>;
}

/** Starts the HTTP server and the job runner on a migrated database. */
export async function createServer(services: Services): Promise<Server> {
  const httpServer = await createHttpServer(services, features);
  const url = await httpServer.listen({ host: services.config.host, port: services.config.port });
  const jobRunner = await startJobRunner(services, features);
  // An instance whose runner has given up exits, so that its supervisor starts a working one.
  jobRunner.promise.catch(exitWithError);
  services.logger.info(`Server ready at ${url}`);
  return {
    url,
    async stopServer() {
      services.logger.info('Server stopping');
      await Promise.all([httpServer.close(), jobRunner.stop()]);
      await services.database.destroy();
    },
  };
}

export function stopOnSignal(server: Server): void {
  const signalReceived = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  signalReceived
    .then(() => server.stopServer())
    .then(() => process.exit(0))
    .catch(exitWithError);
}
