import type { FastifyInstance } from 'fastify';

/** Returns the URL. A failure names the environment variable to correct. */
export function listenOnPort(
  app: FastifyInstance,
  address: { readonly host: string; readonly port: number },
  portVariable: 'PORT' | 'METRICS_PORT',
): Promise<string> {
  return app.listen(address).catch((error: NodeJS.ErrnoException) => {
    if (!error.syscall) {
      throw error;
    }
    const isPortError = error.code === 'EADDRINUSE' || error.code === 'EACCES';
    throw new Error(
      `${isPortError ? portVariable : 'HOST'} is not usable: ${error.message}`,
    );
  });
}
