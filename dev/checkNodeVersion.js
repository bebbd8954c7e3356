// Runs before anything that needs a current Node.js, so it uses only syntax that old releases parse.
const minimumVersion = require('../package.json').engines.node.replace(
  '>=',
  '',
);

if (
  process.versions.node.localeCompare(minimumVersion, 'en', { numeric: true }) <
  0
) {
  console.error(
    `Wardline needs Node.js ${minimumVersion} or later, but this is ${process.version}. Install Node ${parseInt(minimumVersion, 10)} and run "npm ci" again.`,
  );
  process.exit(1);
}
