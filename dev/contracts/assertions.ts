import { bytesToHex } from '@noble/hashes/utils.js';

const MAX_DESCRIPTION_LENGTH = 200;

function serializeValue(value: unknown): string {
  const json = JSON.stringify(value, (_key, item: unknown) =>
    item instanceof Uint8Array ? `0x${bytesToHex(item)}` : item,
  );
  return String(json);
}

/** Compares structurally. */
export function assertEqual(
  actual: unknown,
  expected: unknown,
  label = 'value',
): void {
  const actualText = serializeValue(actual);
  const expectedText = serializeValue(expected);
  if (actualText !== expectedText) {
    throw new Error(
      `${label} mismatch: expected=${expectedText.slice(0, MAX_DESCRIPTION_LENGTH)} actual=${actualText.slice(0, MAX_DESCRIPTION_LENGTH)}`,
    );
  }
}

export function assertTrue(
  condition: boolean,
  description: string,
): asserts condition {
  if (!condition) {
    throw new Error(`assertion failed: ${description}`);
  }
}

/** Passes when `operation` throws or rejects. */
export async function assertFailure(
  operation: () => unknown,
  label: string,
): Promise<void> {
  try {
    await operation();
  } catch {
    return;
  }
  throw new Error(`expected a failure: ${label}`);
}
