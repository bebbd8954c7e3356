const APP = '^(index\\.js$|App\\.tsx$|src/)';
const UI_CODE = '^src/(navigation|screens|components|hooks|ui|theme|i18n)/';
const ACYCLIC_ROOTS = 'src/services|src/components|server/src';

/** Every other React Native library counts as a device library. */
const VIEW_LIBRARIES =
  '^node_modules/react-native-(gesture-handler|keyboard-controller|reanimated|safe-area-context|screens|svg|toast-message|worklets)/';

function forbidImport(name, from, to) {
  return { name, severity: 'error', from, to };
}

/** Each of `layers` is a directory in `root`, and imports none that precedes it. */
function orderLayers(root, layers) {
  return layers
    .slice(1)
    .map((layer, index) =>
      forbidImport(
        `${layer}-imports-no-higher-layer`,
        { path: `^${root}/${layer}/` },
        { path: `^${root}/(${layers.slice(0, index + 1).join('|')})/` },
      ),
    );
}

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    ...orderLayers('src', ['screens', 'components', 'hooks', 'services']),
    ...orderLayers('src/services', [
      'features',
      'messaging',
      'account',
      'infrastructure',
    ]),
    forbidImport(
      'ui-kit-imports-no-app-code',
      { path: '^src/(ui|theme)/' },
      {
        path: '^src/(bootstrap|navigation|screens|components|hooks|services|redux)/',
      },
    ),
    forbidImport(
      'services-import-no-ui-or-wiring',
      { path: '^src/services/' },
      {
        path: [
          '^src/(bootstrap|navigation|ui|theme|i18n)/',
          '^node_modules/(@?react|@types/react|lucide-react|i18next)',
        ],
      },
    ),
    forbidImport(
      'ui-imports-only-screen-services',
      { path: UI_CODE },
      {
        path: [
          '^src/bootstrap/',
          '^src/services/infrastructure/(api|context|socket|storage)/',
          '^src/services/(account|messaging)/(services|stores)/',
        ],
        pathNot:
          '^src/bootstrap/(screenServices|registries/mergeRegistry)\\.ts$',
      },
    ),
    forbidImport(
      'platform-imports-no-app-code',
      { path: '^src/platform/' },
      { path: '^src/', pathNot: '^src/(platform|config)/' },
    ),
    forbidImport(
      'only-native-adapters-import-device-libraries',
      { path: APP, pathNot: '^src/platform/native/' },
      {
        path: '^node_modules/(react-native-|@react-native|@[^/]+/react-native|@sentry/)',
        pathNot: VIEW_LIBRARIES,
      },
    ),
    forbidImport(
      'only-entry-point-imports-native-adapters',
      { path: APP, pathNot: '^(index\\.js$|src/platform/native/)' },
      { path: '^src/platform/native/' },
    ),
    forbidImport(
      'app-imports-no-server-or-tooling',
      { path: APP },
      { path: '^(server|dev|test|bench|scripts)/' },
    ),
    forbidImport(
      'workspaces-import-only-protocol',
      { path: '^(server|protocol)/' },
      {
        pathNot: '^($1|protocol|node_modules)/',
        dependencyTypesNot: ['core'],
      },
    ),
    {
      ...forbidImport(
        'no-directory-cycles',
        { path: `^(${ACYCLIC_ROOTS})/` },
        { circular: true },
      ),
      scope: 'folder',
    },
    // `no-directory-cycles` does not see an import from a directory into its own subdirectory.
    ...['', '/[^/]+', '/[^/]+/[^/]+'].map(depth =>
      forbidImport(
        'no-import-from-parent-directory',
        { path: `^((?:${ACYCLIC_ROOTS})${depth})/[^/]+/` },
        { path: '^$1/[^/]+$' },
      ),
    ),
    // An unresolved import would escape every rule above.
    forbidImport(
      'imports-resolve',
      {},
      { couldNotResolve: true, pathNot: '^@env$' },
    ),
  ],
  options: {
    exclude: '/__tests__/|^server/dist/',
    doNotFollow: 'node_modules',
    // Includes type imports.
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
