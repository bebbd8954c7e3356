import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@wardline/protocol';
import { describeWriteTime } from '../writeTime';

const formatTime = timeMs => new Date(timeMs).toISOString().slice(11, 16);
const writtenAt = Date.UTC(2027, 0, 8, 3, 55);

test.each([
  [0, '1 s'],
  [20 * SECOND_MS, '20 s'],
  [59.7 * SECOND_MS, '1 min'],
  [89 * MINUTE_MS, '89 min'],
  [6 * HOUR_MS - SECOND_MS, '6 h'],
  [47 * HOUR_MS, '47 h'],
  [3 * DAY_MS, '3 days'],
])('describeWriteTime formats delayMs=%d as %s', (delayMs, expected) => {
  expect(
    describeWriteTime({ writtenAt, sentAt: writtenAt + delayMs }, formatTime),
  ).toBe(`Written 03:55, ${expected} earlier`);
});

test('describeWriteTime returns null without writtenAt', () => {
  expect(describeWriteTime({ sentAt: writtenAt }, formatTime)).toBeNull();
});
