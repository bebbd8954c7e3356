import { getInitialCounter } from '../senderOrder';

test('the initial counter is the time in seconds', () => {
  expect(getInitialCounter(1_800_000_000_999)).toBe(1_800_000_000);
});

test('no server time makes the counter wrap', () => {
  expect(getInitialCounter((2 ** 32 - 3) * 1000) + 100_000_000).toBeLessThan(
    2 ** 32,
  );
});
