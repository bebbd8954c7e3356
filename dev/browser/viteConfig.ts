import path from 'node:path';
import type { InlineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin';

const CACHE_DIRECTORY = path.resolve(
  process.env.DEV_CACHE_DIRECTORY ||
    path.join(__dirname, '../../node_modules/.cache'),
);
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// react-native-toast-message ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  const workletsPlugin = createWorkletsPlugin(
    path.join(CACHE_DIRECTORY, 'worklets'),
  );
  return {
    mode,
    root: __dirname,
    configFile: false,
    appType: 'mpa',
    logLevel: 'warn',
    clearScreen: false,
    cacheDir: path.join(CACHE_DIRECTORY, 'vite'),
    plugins: [workletsPlugin],
    define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        plugins: [workletsPlugin],
      },
    },
  };
}

/** Builds both pages into `outputDirectory`, with React's production build and readable stack traces. */
export async function buildPages(outputDirectory: string): Promise<void> {
  // tsx rewrites a required Vite, whose preload helper would then call an undefined `__name` at each `import()` of the page.
  const { build } = await import('vite');
  await build({
    ...createViteConfig('production'),
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
      minify: false,
      target: 'esnext',
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: ['index.html', 'device.html'].map(fileName =>
          path.join(__dirname, fileName),
        ),
        moduleTypes,
        checks: { pluginTimings: false },
        onLog(level, log, handleLog) {
          if (log.code !== 'MODULE_LEVEL_DIRECTIVE') {
            handleLog(level, log);
          }
        },
      },
    },
  });
}
