const { globSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

// Type information takes seconds to load, so only the files that need it request it.
const filesWithSwitch = globSync(
  '{src,protocol/src,server/src}/**/*.{ts,tsx}',
  {
    cwd: __dirname,
  },
).filter(path =>
  readFileSync(join(__dirname, path), 'utf8').includes('switch ('),
);

const BANNED_WORDS =
  'Answer|Bare|Damaged|Fellow|Folder|Patience|Picture|Refus|Trio|Wanted';
const namingRestrictions = [
  {
    selector: `Identifier[name=/${BANNED_WORDS}|${BANNED_WORDS.toUpperCase()}|^(${BANNED_WORDS.toLowerCase()})/]`,
    message:
      'Use the technical term, such as response, rejection, corrupted, baseline, image, member or directory.',
  },
  {
    selector:
      ':matches(VariableDeclarator > Identifier.id, :function > Identifier.params)[name=/^pins?$/]',
    message: 'Use pinCode, pinnedKey or pinnedMessage.',
  },
  {
    // Kysely requires the name `up` for a migration.
    selector:
      ':matches(FunctionDeclaration, VariableDeclarator[init.type=/Function/])[id.name=/^(?!up$)[a-z]+$/]',
    message: 'Name a function with a verb and a noun.',
  },
];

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
      'no-restricted-syntax': ['error', ...namingRestrictions],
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
        ...namingRestrictions,
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in src/theme.',
        },
        {
          selector: [
            'JSXText[value=/[a-z]/i]',
            'JSXAttribute[name.name=/(label|title|text|body|hint|description|placeholder)$/i][name.name!="enterKeyHint"] > Literal[value=/[a-z]/i]',
          ].join(),
          message: 'User text belongs in src/i18n.',
        },
        {
          selector: 'CallExpression[callee.name="t"]:not(:function *)',
          message: 'A module-level t() result ignores a change of language.',
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message:
            'Import lucide-react-native/icons/<name>; the root module bundles every icon.',
        },
        {
          name: 'react-native',
          importNames: ['Pressable'],
          message:
            'Import Pressable from src/ui, which makes a double tap act once.',
        },
        {
          name: '@shopify/flash-list',
          importNames: ['FlashList'],
          message:
            'Import VirtualList from src/ui, which ignores stale layout events.',
        },
      ],
    },
  },
  {
    files: filesWithSwitch,
    ignores: ['**/__tests__/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
);
