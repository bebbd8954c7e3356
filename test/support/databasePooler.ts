import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';

const STARTUP_HEADER_BYTES = 8;
const NOTIFICATION_MESSAGE_TYPE = 'A'.charCodeAt(0);
const SUPPORTED_PARAMETER =
  /^(user|database|application_name|client_encoding|datestyle|timezone|standard_conforming_strings)$/i;

function listParameterNames(startupMessage: Buffer): string[] {
  const parameters = startupMessage.subarray(STARTUP_HEADER_BYTES).toString();
  return parameters
    .split('\0')
    .filter((field, index) => field && index % 2 === 0);
}

/** A loopback proxy that, like PgBouncer, closes a connection with a startup parameter that it does not track. */
export async function startDatabasePooler(
  databaseUrl: string,
  { dropsNotifications = false } = {},
) {
  const { host, port, user, password, database } = new Client(databaseUrl);
  const proxy = createServer(client =>
    client.once('data', (startupMessage: Buffer) => {
      if (
        !listParameterNames(startupMessage).every(name =>
          SUPPORTED_PARAMETER.test(name),
        )
      ) {
        client.destroy();
        return;
      }
      const upstream = host.startsWith('/')
        ? connect(`${host}/.s.PGSQL.${port}`)
        : connect(port, host);
      upstream.write(startupMessage);
      const responses = upstream.filter(
        chunk => !dropsNotifications || chunk[0] !== NOTIFICATION_MESSAGE_TYPE,
      );
      pipeline(client, upstream, () => client.destroy());
      pipeline(responses, client, () => upstream.destroy());
    }),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const login = [user!, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgres://${login}@127.0.0.1:${(proxy.address() as AddressInfo).port}/${database}`,
    [Symbol.asyncDispose]: () => proxy[Symbol.asyncDispose](),
  };
}
