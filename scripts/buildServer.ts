// Bundles the server and its dependencies into server/dist, or into the directory given as the only argument.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { engines, scripts, version } from '../package.json';
import { createOpenApiDocument } from '../server/src/http/createOpenApiDocument';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const DEFAULT_OUTPUT_PATH = 'server/dist/';
const SERVER_MODULE_PATTERN =
  /^(server\/(src|migrations)|protocol\/src|(server\/|protocol\/)?node_modules)\/(?!.*react-native)/;

const outputDirectory =
  process.argv[2] ?? path.join(PROJECT_DIRECTORY, DEFAULT_OUTPUT_PATH);

function writeJson(fileName: string, value: unknown): void {
  writeFileSync(
    path.join(outputDirectory, fileName),
    `${JSON.stringify(value, null, 2)}\n`,
  );
}

const { metafile } = buildSync({
  absWorkingDir: PROJECT_DIRECTORY,
  entryPoints: {
    main: 'server/src/main.ts',
    admin: 'server/src/admin.ts',
    s3Client: require.resolve('@aws-sdk/client-s3'),
  },
  outdir: path.resolve(outputDirectory),
  bundle: true,
  platform: 'node',
  target: 'node24',
  // A file of its own, so that a server without a bucket neither parses the SDK nor holds its source.
  alias: { '@aws-sdk/client-s3': './s3Client.js' },
  // graphile-worker loads the 10 MB compiler only for a configuration file, which the server does not have.
  external: ['typescript', '*/s3Client.js'],
  metafile: true,
});

const foreignModule = Object.keys(metafile.inputs).find(
  modulePath => !SERVER_MODULE_PATTERN.test(modulePath),
);
if (foreignModule) {
  throw new Error(`bundle contains a non-server module: path=${foreignModule}`);
}

writeJson('openapi.json', createOpenApiDocument());
writeJson('package.json', {
  name: 'wardline-server',
  version,
  private: true,
  type: 'commonjs',
  engines,
  scripts: {
    server: scripts.server.replace(DEFAULT_OUTPUT_PATH, ''),
    admin: scripts.admin.replace(DEFAULT_OUTPUT_PATH, ''),
  },
});
console.log(`Built the server in ${outputDirectory}`);
