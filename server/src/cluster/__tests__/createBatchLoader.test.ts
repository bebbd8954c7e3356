import { createLogger } from '../../runtime/logger';
import { createBatchLoader } from '../createBatchLoader';

function createDoublingLoader() {
  const loadValues = jest.fn(async (keys: readonly number[]) =>
    keys.map(key => 2 * key),
  );
  return {
    loadValues,
    loadValue: createBatchLoader('test', createLogger('silent'), loadValues),
  };
}

test('concurrent keys share bounded batches, and each gets its own value', async () => {
  const { loadValue, loadValues } = createDoublingLoader();
  const keys = [...Array(450).keys()];
  expect(await Promise.all(keys.map(loadValue))).toEqual(
    keys.map(key => 2 * key),
  );
  expect(loadValues.mock.calls.map(([batch]) => batch.length)).toEqual([
    200, 200, 50,
  ]);
});

test('a key that is requested during its read is read again', async () => {
  const { loadValue, loadValues } = createDoublingLoader();
  let laterValue;
  loadValues.mockImplementationOnce(async () => {
    laterValue = loadValue(1);
    return [0];
  });
  expect([await loadValue(1), await laterValue]).toEqual([0, 2]);
});

test('a failure rejects every waiting key, and later keys load', async () => {
  const { loadValue, loadValues } = createDoublingLoader();
  const reason = new Error('Connection terminated');
  loadValues.mockRejectedValueOnce(reason);
  const keys = [...Array(450).keys()];
  expect(await Promise.allSettled(keys.map(loadValue))).toEqual(
    keys.map(() => ({ status: 'rejected', reason })),
  );
  expect(await loadValue(3)).toBe(6);
});
