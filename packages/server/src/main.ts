import { once } from 'node:events';

import { closeServer } from './closeServer';
import { createServer } from './createServer';
import { readServerConfig } from './serverConfig';

const SHUTDOWN_GRACE_PERIOD_MS = 5_000;

async function runServer(): Promise<void> {
  const { host, port, ...serverOptions } = readServerConfig(process.env);
  const server = createServer({ ...serverOptions, logStream: process.stdout });
  const shutdownSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.listen({ host, port });

  await shutdownSignal;
  server.log.info('Server shutting down');
  await closeServer(server, SHUTDOWN_GRACE_PERIOD_MS);
}

runServer().catch((error: Error) => {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
});
