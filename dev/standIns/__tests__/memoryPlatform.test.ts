import { once } from 'node:events';
import { createServer } from 'node:http';
import { concatBytes, encodeUtf8 } from '@wardline/protocol';
import { WebSocketServer } from 'ws';
import { createMemoryPlatform } from '../createMemoryPlatform';

const STORE_KEY = 'k'.repeat(32);
const HOUR_MS = 3_600_000;

describe('disk', () => {
  test('a JSON snapshot moves every kind of storage to another device', async () => {
    const source = createMemoryPlatform();
    await source.secureStorage.setItem('token', 'value');
    await source.biometricStorage.setSecret('secret');
    await source.fileStorage.writeFile('photo', Uint8Array.of(1));
    source.keyValueStorage
      .openStore('main', STORE_KEY)
      .set('key', Uint8Array.of(2));

    const target = createMemoryPlatform();
    await target.secureStorage.setItem('stale', 'value');
    target.disk.importSnapshot(
      JSON.parse(JSON.stringify(source.disk.exportSnapshot())),
    );

    expect(await target.secureStorage.listItemNames()).toEqual(['token']);
    expect(
      await target.biometricStorage.getSecret({ title: '', cancel: '' }),
    ).toBe('secret');
    expect(await target.fileStorage.readFile('photo')).toEqual(
      Uint8Array.of(1),
    );
    expect(
      target.keyValueStorage.openStore('main', STORE_KEY).get('key'),
    ).toEqual(Uint8Array.of(2));
  });

  test('a write hook that throws leaves the previous value', () => {
    const { disk, keyValueStorage } = createMemoryPlatform();
    const store = keyValueStorage.openStore('main');
    store.set('key', Uint8Array.of(1));
    disk.setWriteHook(() => {
      throw new Error('disk full');
    });

    expect(() => store.set('key', Uint8Array.of(2))).toThrow('disk full');
    expect(store.get('key')).toEqual(Uint8Array.of(1));
  });

  test('overwritten and removed values remain until compaction', () => {
    const { keyValueStorage } = createMemoryPlatform();
    keyValueStorage.retainStaleEntries();
    const store = keyValueStorage.openStore('main');
    store.set('key', Uint8Array.of(1));
    store.set('key', Uint8Array.of(2));
    store.remove('key');
    expect(
      keyValueStorage.listStaleEntries().map(entry => entry.value[0]),
    ).toEqual([1, 2]);

    store.compactFile();
    expect(keyValueStorage.listStaleEntries()).toEqual([]);
  });
});

test('advanceTime fires due timers in order, and shiftWallTime fires none', () => {
  const { clock } = createMemoryPlatform();
  const firedHours = [];
  for (const hourCount of [5, 2, 1]) {
    clock.startTimer(() => firedHours.push(hourCount), hourCount * HOUR_MS);
  }
  clock.startTimer(() => firedHours.push('cancelled'), HOUR_MS)();

  clock.shiftWallTime(10 * HOUR_MS);
  expect(firedHours).toEqual([]);
  clock.advanceTime(3 * HOUR_MS);
  expect(firedHours).toEqual([1, 2]);
  clock.advanceTime(3 * HOUR_MS);
  expect(firedHours).toEqual([1, 2, 5]);
});

test('going offline fails requests in flight, closes sockets and rejects new ones', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  const socketServer = new WebSocketServer({ server });
  await once(server, 'listening');
  const host = `127.0.0.1:${server.address().port}`;
  const { transport, networkMonitor } = createMemoryPlatform();
  const events = [];
  const opened = Promise.withResolvers();
  const handlers = {
    onOpen: () => opened.resolve(events.push('open')),
    onFrame() {},
    onClose: () => events.push('close'),
  };
  const request = {
    method: 'GET',
    url: `http://${host}`,
    headers: {},
    signal: new AbortController().signal,
  };
  try {
    transport.openSocket(`ws://${host}`, handlers);
    const [serverSocket] = await once(socketServer, 'connection');
    await opened.promise;
    const pendingResponse = transport.sendRequest(request);
    await once(server, 'request');

    networkMonitor.setOnline(false);
    await Promise.all([
      expect(pendingResponse).rejects.toThrow(),
      once(serverSocket, 'close'),
    ]);
    transport.openSocket(`ws://${host}`, handlers);
    await expect(transport.sendRequest(request)).rejects.toThrow();
    expect(events).toEqual(['open', 'close', 'close']);
  } finally {
    server.close().closeAllConnections();
  }
});

test.each([
  [1, 'ABCD'],
  [2, 'BADC'],
  [3, 'DCBA'],
  [4, 'CDAB'],
  [5, 'ACBD'],
  [6, 'CADB'],
  [7, 'DBCA'],
  [8, 'BDAC'],
])(
  'EXIF orientation %i arranges quadrants ABCD as %s',
  async (orientation, expectedQuadrants) => {
    const { imageCodec } = createMemoryPlatform();
    const data = new Uint8Array(64 * 32 * 4).map(
      (_, index) =>
        80 *
        (Number((index >> 2) % 64 >= 32) + 2 * Number(index >> 2 >= 64 * 16)),
    );
    const jpeg = await imageCodec.encodeJpeg(
      { width: 64, height: 32, data },
      95,
    );
    const exifSegment = concatBytes(
      Uint8Array.of(0xff, 0xe1, 0, 34),
      encodeUtf8('Exif\0\0MM\0*'),
      Buffer.from(
        `0000000800010112000300000001000${orientation}000000000000`,
        'hex',
      ),
    );

    const image = await imageCodec.decodeImage(
      concatBytes(jpeg.subarray(0, 2), exifSegment, jpeg.subarray(2)),
      32,
    );

    const { width, height } = image;
    expect([width, height]).toEqual(orientation < 5 ? [32, 16] : [16, 32]);
    const quadrants = [
      0,
      width - 1,
      width * (height - 1),
      width * height - 1,
    ].map(index => 'ABCD'[Math.round(image.data[index * 4] / 80)]);
    expect(quadrants.join('')).toBe(expectedQuadrants);
  },
);
