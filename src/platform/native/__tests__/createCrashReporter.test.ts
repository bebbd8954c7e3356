import path from 'node:path';
import vm from 'node:vm';
import { build } from 'esbuild';

const DSN = 'https://publickey@sentry.invalid/1';
const PATIENT_TEXT = 'Okafor in bed 12 has sepsis, call +447700900123';
const BUNDLE_FRAME =
  '    at sendMessage (address at index.android.bundle:1:4242)';

let script;

// Jest cannot load the SDK's modules, so the adapter and the whole SDK are bundled, with the web renderer.
beforeAll(async () => {
  const { outputFiles } = await build({
    stdin: {
      contents: `
        export * as Sentry from '@sentry/react-native';
        export { ProtocolError } from '@wardline/protocol';
        export { createCrashReporter } from './createCrashReporter';`,
      resolveDir: path.join(__dirname, '..'),
    },
    bundle: true,
    write: false,
    globalName: 'bundleExports',
    alias: { 'react-native': 'react-native-web' },
    loader: { '.js': 'jsx' },
    resolveExtensions: ['.web.js', '.ts', '.js'],
    define: { __DEV__: 'false', global: 'globalThis' },
    logLevel: 'error',
  });
  script = new vm.Script(outputFiles[0].text);
});

function startApp(options = { dsn: DSN }) {
  const requests = [];
  let globalHandler = () => {};
  const context = vm.createContext({
    console,
    setTimeout,
    clearTimeout,
    TextEncoder,
    TextDecoder,
    URL,
    URLSearchParams,
    ErrorUtils: {
      getGlobalHandler: () => globalHandler,
      setGlobalHandler: handler => (globalHandler = handler),
    },
    async fetch(url, { body }) {
      requests.push(`${url}\n${body}`);
      return new Response();
    },
  });
  script.runInContext(context);
  const { Sentry, ProtocolError, createCrashReporter } = context.bundleExports;

  return {
    Sentry,
    ProtocolError,
    reporter: createCrashReporter({
      release: 'org.wardline.app@1.0.0',
      dist: '1',
      ...options,
    }),
    createError: (properties = {}) =>
      Object.assign(
        vm.runInContext('TypeError', context)(PATIENT_TEXT),
        properties,
      ),
    throwUncaught: error => globalHandler(error, true),
    async flushRequests() {
      await Sentry.getClient()?.flush();
      return requests;
    },
  };
}

const parseEvent = request => JSON.parse(request.split('\n').at(-1));

test('no patient text or phone number is sent, wherever an error or the scope holds it', async () => {
  const { Sentry, reporter, createError, throwUncaught, flushRequests } =
    startApp();
  reporter.setEnabled(true);
  Sentry.setUser({ username: PATIENT_TEXT });
  Sentry.setTag('patient', PATIENT_TEXT);
  Sentry.setContext('chat', { title: PATIENT_TEXT });
  Sentry.addBreadcrumb({ message: PATIENT_TEXT });
  const errors = [
    createError(),
    createError({ name: PATIENT_TEXT }),
    createError({ name: 'Okafor', code: 'OKAFOR' }),
    createError({
      code: '447700900123',
      cause: createError(),
      body: PATIENT_TEXT,
    }),
    createError({
      stack: `TypeError: text\n at Okafor (sepsis.js:7700:900123)\nOkafor@https://sepsis.example/a.js:1:2\n${BUNDLE_FRAME}`,
    }),
    { [PATIENT_TEXT]: 1, message: PATIENT_TEXT },
    PATIENT_TEXT,
    447700900123,
  ];
  errors.forEach(reporter.reportError);
  await throwUncaught(createError());
  Sentry.captureMessage(PATIENT_TEXT);
  // The hint with which the SDK reports its own internal errors.
  Sentry.captureException(createError(), { data: { __sentry__: true } });

  const requests = await flushRequests();
  expect(requests).toHaveLength(errors.length + 3);
  expect(requests.join('\n')).not.toMatch(
    /okafor|sepsis|7700900123|"colno":900123/i,
  );
});

test('a report holds the type, the stable code, bundle positions and the release', async () => {
  const { ProtocolError, reporter, flushRequests } = startApp();
  reporter.setEnabled(true);
  const error = new ProtocolError('stale_epoch', PATIENT_TEXT);
  error.stack = `ProtocolError: ${PATIENT_TEXT}\n${BUNDLE_FRAME}\n    at run (address at /var/containers/Bundle/Application/1F/Wardline.app/main.jsbundle:1:99)`;
  reporter.reportError(error);

  const [event] = (await flushRequests()).map(parseEvent);
  expect(event).toEqual({
    event_id: expect.any(String),
    timestamp: expect.any(Number),
    platform: 'javascript',
    level: 'error',
    release: 'org.wardline.app@1.0.0',
    dist: '1',
    environment: 'production',
    sdk: expect.objectContaining({
      name: 'sentry.javascript.react-native',
      settings: { infer_ip: 'never' },
    }),
    exception: {
      values: [
        {
          type: 'ProtocolError',
          value: 'stale_epoch',
          mechanism: { type: 'generic', handled: true },
          stacktrace: {
            frames: [
              {
                filename: 'app:///main.jsbundle',
                lineno: 1,
                colno: 99,
                in_app: true,
              },
              {
                filename: 'app:///index.android.bundle',
                lineno: 1,
                colno: 4242,
                in_app: true,
              },
            ],
          },
        },
      ],
    },
  });
});

test.each([
  { dsn: DSN, isEnabled: false },
  { dsn: undefined, isEnabled: true },
])(
  'Sentry is not initialised with dsn=$dsn isEnabled=$isEnabled',
  ({ dsn, isEnabled }) => {
    const { Sentry, reporter, createError } = startApp({ dsn });
    reporter.reportError(createError());
    reporter.setEnabled(isEnabled);
    reporter.reportError(createError());
    expect(Sentry.getClient()).toBeUndefined();
  },
);

test('only errors that occur while consent is given are sent', async () => {
  const { reporter, createError, throwUncaught, flushRequests } = startApp();
  reporter.setEnabled(true);
  reporter.setEnabled(false);
  reporter.reportError(createError());
  await throwUncaught(createError());
  expect(await flushRequests()).toEqual([]);

  reporter.setEnabled(true);
  await throwUncaught(createError());
  expect((await flushRequests()).map(parseEvent)).toMatchObject([
    { level: 'fatal' },
  ]);
});
