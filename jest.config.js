module.exports = {
  testEnvironment: 'node',
  roots: ['src', 'protocol', 'server', 'dev', 'test'].map(
    directory => `<rootDir>/${directory}`,
  ),
  testMatch: ['**/*.test.ts'],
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
