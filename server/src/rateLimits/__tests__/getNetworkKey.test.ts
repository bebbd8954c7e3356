import { getNetworkKey } from '../getNetworkKey';

test.each([
  ['192.0.2.1', '::ffff:192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ['2001:db8::1', '2001:0DB8:0:0:a:b:c:d', true],
  ['2001:db8::1', '2001:db8::1:0:0:0:1', false],
])('%s and %s share a key: %s', (left, right, isShared) =>
  expect(getNetworkKey(left) === getNetworkKey(right)).toBe(isShared),
);
