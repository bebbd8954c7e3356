import { once } from 'node:events';
import { connect } from 'node:net';
import { findFreePort, startExternalService } from './externalService';

/** `url` is a value for `NATS_URL`. `extraArguments` are nats-server's, such as `['--auth', token]`. */
export async function startNatsServer(
  resources: AsyncDisposableStack,
  extraArguments: readonly string[] = [],
) {
  const port = await findFreePort();
  const service = await startExternalService(resources, {
    command: 'nats-server',
    commandArguments: ['--addr=127.0.0.1', `--port=${port}`, ...extraArguments],
    packageName: 'nats-server (Debian)',
    isReady() {
      const socket = connect(port, '127.0.0.1');
      return once(socket, 'data').finally(() => socket.destroy());
    },
  });
  return { ...service, url: `nats://127.0.0.1:${port}` };
}
