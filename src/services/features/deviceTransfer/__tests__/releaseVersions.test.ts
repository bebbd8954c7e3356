import { assertCanOpen } from '../releaseVersions';

const TARGET = { app: '1.10.0', format: 2, tables: { entry: 2 } };

test.each([
  {},
  { app: '1.10' },
  { app: '1.9.9', format: 1, tables: { entry: 1, dropped: 1 } },
])('accepts a source with %j', changes => {
  expect(() => assertCanOpen(TARGET, { ...TARGET, ...changes })).not.toThrow();
});

test.each([
  { app: '1.10.1' },
  { format: 3 },
  { tables: { entry: 3 } },
  { tables: { entry: 2, added: 1 } },
])('rejects a source with %j', changes => {
  expect(() => assertCanOpen(TARGET, { ...TARGET, ...changes })).toThrow(
    'reason=outdated_app',
  );
});
