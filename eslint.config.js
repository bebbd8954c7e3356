const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const deviceLibraries = {
  regex:
    '^(react-native-(mmkv|keychain|quick-.*|vision-camera|image-picker|fs|share|device-info|localize|nitro-.*|capture-protection|bootsplash)|@react-native-community/netinfo|@sentry/.*)$',
  allowTypeImports: true,
  message: 'Only src/platform/native imports a device library.',
};
const reactLibraries = {
  regex: '^(react|react-native|react-redux)$',
  message: 'Services do not depend on React.',
};
const lucideRoot = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message:
    'Import lucide-react-native/icons/<name>; the root module bundles every icon.',
};
const unguardedPressable = {
  regex: '^react-native$',
  importNames: ['Pressable'],
  message: 'Import Pressable from src/ui, which makes a double tap act once.',
};

function forbidDirectories(...directories) {
  return {
    regex: `^(\\.\\.?/)+(${directories.join('|')})(/|$)`,
    message: `This layer must not import ${directories.join(', ')}.`,
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [forbidDirectories('dev', 'test', 'bench'), ...patterns] },
      ],
    },
  };
}

function restrictAppImports(files, ...patterns) {
  return restrictImports(
    files,
    deviceLibraries,
    lucideRoot,
    unguardedPressable,
    forbidDirectories('server', 'platform/native'),
    ...patterns,
  );
}

module.exports = defineConfig(
  globalIgnores([
    'android',
    'ios',
    'build',
    'server/dist',
    '.dev-data',
    'test-results',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': [
        'error',
        { additionalHooks: '^useLiveQuery$' },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['test/**', '**/__tests__/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/theme/**', '**/__tests__/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in src/theme.',
        },
      ],
    },
  },
  restrictAppImports(['App.tsx', 'src/**']),
  restrictAppImports(['src/components/**'], forbidDirectories('screens')),
  restrictAppImports(
    ['src/hooks/**'],
    forbidDirectories('screens', 'components'),
  ),
  restrictAppImports(
    ['src/ui/**', 'src/theme/**'],
    forbidDirectories('screens', 'components', 'hooks', 'services', 'redux'),
  ),
  restrictAppImports(
    ['src/services/**'],
    reactLibraries,
    forbidDirectories(
      'screens',
      'components',
      'hooks',
      'ui',
      'navigation',
      'bootstrap',
    ),
  ),
  restrictImports(['index.js', 'src/platform/native/**']),
  restrictImports(
    ['protocol/**', 'server/**'],
    forbidDirectories('src/(services|platform|config)'),
  ),
);
