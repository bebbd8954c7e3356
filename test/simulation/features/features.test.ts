import { PAYLOAD_KINDS } from '@wardline/protocol';
import { ROUND_OPERATION_COUNT, SCHEDULE } from '../schedule/runRound';
import { findGenerator } from './features';

function findScheduleFault(kind) {
  const generator = findGenerator(kind);
  if (!generator) {
    return `kind=${kind} has no generator: add one to a feature in test/simulation/features`;
  }
  const operationName = generator.causedBy ?? kind;
  const [count = 0] = SCHEDULE[operationName] ?? [];
  return count > 0
    ? null
    : `kind=${kind} needs operation=${operationName}, which is not in the schedule`;
}

test.each([...PAYLOAD_KINDS.keys()])('the schedule produces kind=%s', kind => {
  expect(findScheduleFault(kind)).toBeNull();
});

test('a round has a slot for every scheduled operation', () => {
  expect(
    Object.values(SCHEDULE).reduce((sum, [count]) => sum + count, 0),
  ).toBeLessThanOrEqual(ROUND_OPERATION_COUNT);
});
