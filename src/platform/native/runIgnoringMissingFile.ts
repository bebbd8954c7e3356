import * as fs from '@dr.pogodin/react-native-fs';

/** Checks existence after the failure, because Android reports a missing file with no error code. */
export async function runIgnoringMissingFile<Result>(
  path: string,
  operation: (path: string) => Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation(path);
  } catch (error) {
    if (await fs.exists(path)) {
      throw error;
    }
    return null;
  }
}
