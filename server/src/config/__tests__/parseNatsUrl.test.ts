import { parseNatsUrl } from '../parseNatsUrl';

test.each([
  ['nats://nats.example.org', { servers: ['nats.example.org'] }],
  ['nats://to%2Fken@[::1]:4333', { servers: ['[::1]:4333'], token: 'to/ken' }],
  [
    'tls://ward:p%40ss@a.example.org, tls://ward:p%40ss@b.example.org',
    {
      servers: ['a.example.org', 'b.example.org'],
      tls: {},
      user: 'ward',
      pass: 'p@ss',
    },
  ],
])('%s is parsed', (text, expectedOptions) => {
  expect(parseNatsUrl(text)).toEqual(expectedOptions);
});

test.each([
  'nats.example.org:4222',
  'nats://',
  'wss://a.example.org',
  'nats://ward:100%@a.example.org',
  'tls://a.example.org,nats://b.example.org',
  'nats://first@a.example.org,nats://second@b.example.org',
])('%s is rejected', text => {
  expect(parseNatsUrl(text)).toBeNull();
});
