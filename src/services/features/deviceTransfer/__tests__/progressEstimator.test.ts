import { createProgressEstimator } from '../progressEstimator';

const toCounts = (uploadedByteCount, storedByteCount = uploadedByteCount) => ({
  expectedByteCount: 1000,
  uploadedByteCount,
  storedByteCount,
});

test('counts the upload and the download as half each, and never reaches 1', () => {
  const estimateProgress = createProgressEstimator();
  expect(estimateProgress(toCounts(1000, 0), 0)).toEqual({
    fraction: 0.5,
    remainingMs: null,
  });
  expect(estimateProgress(toCounts(2000), 1).fraction).toBe(0.99);
});

test('excludes the bytes of an earlier process from the rate', () => {
  const estimateProgress = createProgressEstimator();
  estimateProgress(toCounts(500), 0);
  expect(estimateProgress(toCounts(600), 10_000).remainingMs).toBeCloseTo(
    40_000,
  );
});

test('follows a slower link, even when one part takes longer than the window', () => {
  const estimateProgress = createProgressEstimator();
  estimateProgress(toCounts(0), 0);
  estimateProgress(toCounts(500), 5000);
  estimateProgress(toCounts(500), 50_000);
  expect(estimateProgress(toCounts(600), 65_000).remainingMs).toBeCloseTo(
    240_000,
  );
});
