import type { FastifyInstance } from 'fastify';

/** Node's default of 511 drops connections when devices reconnect together. The kernel lowers this to its own limit. */
const LISTEN_BACKLOG = 65_535;

/** Returns the URL. A failure names the environment variable to correct. */
export function listenOnPort(
  app: FastifyInstance,
  address: { readonly host: string; readonly port: number },
  portVariable: 'PORT' | 'METRICS_PORT',
): Promise<string> {
  return app
    .listen({ ...address, backlog: LISTEN_BACKLOG })
    .catch((error: NodeJS.ErrnoException) => {
      if (!error.syscall) {
        throw error;
      }
      const isPortError =
        error.code === 'EADDRINUSE' || error.code === 'EACCES';
      throw new Error(
        `${isPortError ? portVariable : 'HOST'} is not usable: ${error.message}`,
      );
    });
}
