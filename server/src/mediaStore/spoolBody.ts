import { createHash, randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type ObjectBody, type OpenedObject, toFileOutage } from './mediaStore';

/** Reads `body` to its end into an unlinked temporary file, which is freed when the returned stream closes. */
export async function spoolBody(
  body: ObjectBody,
): Promise<OpenedObject & { readonly md5Base64: string }> {
  const path = join(tmpdir(), `wardline-${randomUUID()}`);
  let file: FileHandle | undefined;
  try {
    file = await open(path, 'ax+', 0o600);
    await unlink(path);
    const hash = createHash('md5');
    let byteCount = 0;
    for await (const chunk of body) {
      hash.update(chunk);
      byteCount += chunk.length;
      await file.appendFile(chunk);
    }
    return {
      body: file.createReadStream({ start: 0 }),
      byteCount,
      md5Base64: hash.digest('base64'),
    };
  } catch (error) {
    await file?.close();
    throw toFileOutage('TMPDIR', error);
  }
}
