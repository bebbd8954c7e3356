import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

const PACKAGE_DIRECTORY = dirname(
  require.resolve('dejavu-fonts-ttf/package.json'),
);
const OUTPUT_DIRECTORY = 'assets/fonts';
/** A multiple of 4, so that each chunk can be decoded in its own time slice. */
const BASE64_CHUNK_PATTERN = /.{1,16384}/g;

// JSON is the one form of binary data that Metro, Vite and Node all import. The licence must accompany every copy.
const font = {
  license: readFileSync(`${PACKAGE_DIRECTORY}/LICENSE`, 'utf8'),
  base64Chunks: readFileSync(
    `${PACKAGE_DIRECTORY}/ttf/DejaVuSans.ttf`,
    'base64',
  ).match(BASE64_CHUNK_PATTERN),
};
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  `${OUTPUT_DIRECTORY}/dejaVuSans.json`,
  `${JSON.stringify(font, null, 2)}\n`,
);
