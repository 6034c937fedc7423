import type { FastifyInstance } from 'fastify';

/**
 * Stops accepting requests and waits for running responses. Those that are still running after
 * `gracePeriodMs` are aborted, because a ship's download can take hours and the app resumes it.
 */
export async function closeServer(server: FastifyInstance, gracePeriodMs: number): Promise<void> {
  const timer = setTimeout(() => server.server.closeAllConnections(), gracePeriodMs);
  try {
    await server.close();
  } finally {
    clearTimeout(timer);
  }
}
