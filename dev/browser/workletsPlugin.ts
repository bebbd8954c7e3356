import { hash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_PACKAGE_PATTERN =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet)\//;
const WORKLET_SOURCE_PATTERN =
  /worklet|react-native-(reanimated|gesture-handler)/;

async function transformWorklets(
  code: string,
  filename: string,
): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result?.code ?? code;
}

/**
 * Applies the Babel plugin that Metro applies for iOS and Android. Without it, gestures and animations fail silently.
 */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  const pluginHash = hash(
    'sha256',
    readFileSync(require.resolve('react-native-worklets/plugin'), 'utf8') +
      readFileSync(__filename, 'utf8'),
  );

  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: WORKLET_SOURCE_PATTERN },
      async handler(code, filename) {
        if (
          filename.includes('node_modules') &&
          !WORKLET_PACKAGE_PATTERN.test(filename)
        ) {
          return null;
        }
        // The Babel plugin's output depends on NODE_ENV.
        const cacheKey = [
          pluginHash,
          process.env.NODE_ENV,
          filename,
          code,
        ].join('\0');
        const cachePath = path.join(cacheDirectory, hash('sha256', cacheKey));
        if (!existsSync(cachePath)) {
          // Concurrent builds share the cache, so an entry must appear atomically.
          const temporaryPath = path.join(cacheDirectory, randomUUID());
          await mkdir(cacheDirectory, { recursive: true });
          await writeFile(
            temporaryPath,
            await transformWorklets(code, filename),
          );
          await rename(temporaryPath, cachePath);
        }
        return { code: await readFile(cachePath, 'utf8'), map: null };
      },
    },
  };
}
