module.exports = {
  testEnvironment: 'node',
  roots: ['src', 'protocol', 'server', 'dev', 'test'].map(
    directory => `<rootDir>/${directory}`,
  ),
  testMatch: ['**/*.test.ts'],
  // `npm run test:cluster` runs these, which need nginx, nats-server and SeaweedFS.
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/cluster/'],
  modulePathIgnorePatterns: ['<rootDir>/server/dist'],
  transform: {
    '\\.tsx?$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2023',
          transform: { react: { runtime: 'automatic' } },
        },
      },
    ],
  },
  testTimeout: 120_000,
  // A worker retains each test file's modules, and a heap of gigabytes delays its exit until Jest kills it.
  workerIdleMemoryLimit: '512MB',
};
