import type { ServerContext } from './context.js';
import type { Router } from './http/router.js';
import { schedulePruning } from './maintenance/pruning.js';
import { startServer } from './server.js';

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  // The listeners stay, because npm forwards a signal that the process group has also received.
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Serves `app` until SIGTERM or SIGINT, then drains. */
export async function serveUntilSignal(context: ServerContext, app: Router): Promise<void> {
  const server = await startServer(context, app);
  const cancelPruning = schedulePruning(context);
  const shutdownSignal = waitForShutdownSignal();
  context.logger.info({ port: server.port }, 'Listening');

  context.logger.info({ signal: await shutdownSignal }, 'Shutting down');
  cancelPruning();
  await server.close();
}
