import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_NETWORK_GROUP_COUNT = 4;

/** One IPv6 host can use any address of its /64 network, so the whole network shares a rate limit. */
export function getNetworkKey(address: string): string {
  if (!isIPv6(address) || address.includes('.')) {
    return address.replace(/^::ffff:/i, '');
  }
  const [head = [], tail = []] = address
    .split('::')
    .map(part => part.split(':').filter(Boolean));
  const omittedGroups = Array<string>(
    IPV6_GROUP_COUNT - head.length - tail.length,
  ).fill('0');
  return [...head, ...omittedGroups, ...tail]
    .slice(0, IPV6_NETWORK_GROUP_COUNT)
    .map(group => parseInt(group, 16))
    .join(':');
}
