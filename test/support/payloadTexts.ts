import { globSync } from 'node:fs';
import { join } from 'node:path';
import { mergeRegistry } from '../../src/bootstrap/registries/mergeRegistry';

/** The texts of every feature. The registry of views imports React Native, which does not load in Node. */
export const payloadTexts = Object.assign(
  {},
  ...globSync('../../src/components/*/*Texts.ts', { cwd: __dirname }).map(
    path => mergeRegistry(jest.requireActual(join(__dirname, path))),
  ),
);
