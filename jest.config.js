module.exports = {
  testEnvironment: 'node',
  roots: ['src', 'protocol', 'server', 'dev', 'test'].map(
    directory => `<rootDir>/${directory}`,
  ),
  testMatch: ['**/*.test.ts'],
  // `npm run test:proxy` runs these, which need nginx.
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/proxy/'],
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
};
