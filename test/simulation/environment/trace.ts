import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { VirtualClock } from './virtualClock';

/** Ciphertexts, keys and signatures are cut to a prefix that still tells them apart. */
const LONG_BASE64_PATTERN = /"([\w+/]{8})[\w+/=]{34,}/g;

const serializeCollections = (_name: string, value: unknown) =>
  value instanceof Set || value instanceof Map ? [...value] : value;

/** Everything that happened in a run. A line is the virtual time in milliseconds, a source, an event name and JSON. */
export function createTrace(clock: Pick<VirtualClock, 'getElapsedMs'>) {
  const lines: string[] = [];
  return {
    recordEvent(source: string, name: string, details: unknown = ''): void {
      const text =
        typeof details === 'string'
          ? details
          : JSON.stringify(details, serializeCollections);
      lines.push(
        `${clock.getElapsedMs()} ${source} ${name} ${text.replace(LONG_BASE64_PATTERN, '"$1…')}\n`,
      );
    },

    async writeTrace(filePath: string): Promise<void> {
      await mkdir(dirname(filePath), { recursive: true });
      await writeFile(filePath, lines.join(''));
    },
  };
}

export type Trace = ReturnType<typeof createTrace>;
