import pLimit from 'p-limit';

/** Runs the transfer of one part. */
export type PartRunner = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/**
 * Limits concurrent transfers. One with several parts takes a slot of a separate pool for each part, so it delays no
 * single-part transfer, and another multipart one by one part at most.
 */
export function createTransferLimiter(maxConcurrentCount: number) {
  const runTransfer = pLimit(maxConcurrentCount);
  const runPart = pLimit(1);
  return (
    isMultipart: boolean,
    transferParts: (runPart: PartRunner) => Promise<void>,
  ): Promise<void> =>
    isMultipart
      ? transferParts(runPart)
      : runTransfer(() => transferParts(task => task()));
}
