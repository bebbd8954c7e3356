import { spawnSync } from 'node:child_process';

const VALID_VARIABLES = {
  WARDLINE_SERVER_URL: 'https://chat.example.org',
  WARDLINE_DOWNLOAD_URL: 'https://example.org/wardline',
};

/** A child process, because Babel loads its configuration with Node's own `require`. */
function compileBuildVariables(babelEnvironment, variables) {
  return spawnSync(
    process.execPath,
    [
      '--print',
      `require('@babel/core').transformFileSync('src/config/buildVariables.ts').code`,
    ],
    {
      encoding: 'utf8',
      env: { BABEL_ENV: babelEnvironment, ...VALID_VARIABLES, ...variables },
    },
  );
}

test('a release build embeds valid variables', () => {
  expect(compileBuildVariables('production', {}).stdout).toContain(
    VALID_VARIABLES.WARDLINE_SERVER_URL,
  );
});

test.each([
  ['WARDLINE_SERVER_URL', 'http://chat.example.org'],
  ['WARDLINE_DOWNLOAD_URL', ' '],
])('a release build fails for %s="%s"', (name, value) => {
  const { status, stderr } = compileBuildVariables('production', {
    [name]: value,
  });
  expect(status).toBe(1);
  expect(stderr).toContain(`${name} must be an https`);
});

test('a debug build accepts an http server', () => {
  expect(
    compileBuildVariables('development', {
      WARDLINE_SERVER_URL: 'http://localhost',
    }).stdout,
  ).toContain('http://localhost');
});
