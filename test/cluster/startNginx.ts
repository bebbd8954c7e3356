import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { setDefaultCACertificates } from 'node:tls';
import { promisify } from 'node:util';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { findFreePort, startExternalService } from '../support/externalService';

const CONFIGURATION_PATH = join(__dirname, '../../server/nginx.conf');
const CERTIFICATE_ARGUMENTS =
  'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out fullchain.pem';
/** Their default directories are writable only by root. */
const TEMPORARY_PATH_MODULES = [
  'client_body',
  'proxy',
  'fastcgi',
  'uwsgi',
  'scgi',
];

/** The shipped file with only its user, addresses and paths replaced. */
async function renderConfiguration(directory, port, upstreamUrls) {
  const temporaryPaths = TEMPORARY_PATH_MODULES.map(
    name => `${name}_temp_path ${directory}/${name};`,
  );
  return Object.entries({
    'user www-data': `user ${userInfo().username}`,
    '/run/': `${directory}/`,
    '/var/log/nginx/': `${directory}/`,
    '/etc/ssl/wardline/': `${directory}/`,
    'http {': `http { ${temporaryPaths.join(' ')}`,
    '127.0.0.1:8080': new URL(upstreamUrls[0]).host,
    '127.0.0.1:8081': new URL(upstreamUrls[1]).host,
    'listen 443': `listen 127.0.0.1:${port}`,
  }).reduce(
    (text, [original, replacement]) => {
      expect(text).toContain(original);
      return text.replaceAll(original, replacement);
    },
    await readFile(CONFIGURATION_PATH, 'utf8'),
  );
}

/** Runs nginx on loopback until `resources` is disposed, with a new certificate that this process trusts. */
export async function startNginx(
  resources: AsyncDisposableStack,
  upstreamUrls: readonly string[],
) {
  const directory = await createTemporaryDirectory(resources, 'nginx');
  const readText = fileName => readFile(join(directory, fileName), 'utf8');
  await promisify(execFile)('openssl', CERTIFICATE_ARGUMENTS.split(' '), {
    cwd: directory,
  });
  setDefaultCACertificates([await readText('fullchain.pem')]);

  const port = await findFreePort();
  const configurationPath = join(directory, 'nginx.conf');
  await writeFile(
    configurationPath,
    await renderConfiguration(directory, port, upstreamUrls),
  );
  const url = `https://127.0.0.1:${port}`;
  await startExternalService(resources, {
    command: 'nginx',
    commandArguments: [
      '-c',
      configurationPath,
      '-e',
      'stderr',
      '-g',
      'daemon off;',
    ],
    packageName: 'nginx (Debian)',
    // SIGKILL would leave its workers running.
    killSignal: 'SIGTERM',
    isReady: async () => (await fetch(`${url}/ready`)).ok,
  });
  return {
    url,
    readLogs: async () =>
      (await readText('error.log')) + (await readText('access.log')),
  };
}
