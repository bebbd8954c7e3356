import { globSync } from 'node:fs';
import { createRequire } from 'node:module';
import { mergeRegistry } from '../../src/bootstrap/registries/mergeRegistry';
import type { PayloadTexts } from '../../src/components/payloads/payloadText';

const requireModule = createRequire(__filename);

/** The texts of every feature. The registry of views imports React Native, which does not load in Node. */
export const payloadTexts: PayloadTexts = Object.assign(
  {},
  ...globSync('../../src/components/*/*Texts.ts', { cwd: __dirname }).map(
    path => mergeRegistry(requireModule(path)),
  ),
);
