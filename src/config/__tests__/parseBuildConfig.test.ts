import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseBuildConfig } from '../parseBuildConfig';

const exampleVariables = parseEnv(readFileSync('.env.example', 'utf8'));

test('.env.example is valid and has no DSN', () => {
  expect(parseBuildConfig(exampleVariables)).toEqual({
    serverUrl: 'https://chat.example.org',
    downloadUrl: 'https://example.org/wardline',
    sentryDsn: undefined,
  });
});

test.each([
  [' HTTPS://chat.example.org/ ', 'https://chat.example.org'],
  ['https://[2001:db8::1]:8443', 'https://[2001:db8::1]:8443'],
])('normalises the server URL %j', (WARDLINE_SERVER_URL, expected) => {
  expect(
    parseBuildConfig({ ...exampleVariables, WARDLINE_SERVER_URL }).serverUrl,
  ).toBe(expected);
});

test.each([
  ['WARDLINE_SERVER_URL', undefined],
  ['WARDLINE_SERVER_URL', 'chat.example.org'],
  ['WARDLINE_SERVER_URL', 'http://localhost:5173'],
  ['WARDLINE_SERVER_URL', 'https://chat.example.org/api'],
  ['WARDLINE_SERVER_URL', 'https://user@chat.example.org'],
  ['WARDLINE_DOWNLOAD_URL', ''],
  ['WARDLINE_DOWNLOAD_URL', 'http://example.org/wardline'],
  ['WARDLINE_SENTRY_DSN', 'http://key@sentry.example.org/1'],
])('rejects %s=%j and names the variable', (name, value) => {
  expect(() =>
    parseBuildConfig({ ...exampleVariables, [name]: value }),
  ).toThrow(`${name} must be an https`);
});

test('accepts http only when the caller allows it', () => {
  const variables = {
    ...exampleVariables,
    WARDLINE_SERVER_URL: 'http://localhost:5173',
  };
  expect(parseBuildConfig(variables, ['http', 'https']).serverUrl).toBe(
    'http://localhost:5173',
  );
});
