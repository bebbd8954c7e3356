import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns the path of a new directory that is removed with `resources`. */
export async function createTemporaryDirectory(
  resources: AsyncDisposableStack,
  name: string,
): Promise<string> {
  return resources.adopt(
    await mkdtemp(join(tmpdir(), `wardline-${name}-`)),
    path => rm(path, { recursive: true, force: true }),
  );
}
