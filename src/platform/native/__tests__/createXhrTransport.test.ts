import { readFileSync } from 'node:fs';
import { createXhrTransport } from '../createXhrTransport';

test('upload progress is divided by uploadCountsPerByte', async () => {
  globalThis.XMLHttpRequest = class {
    upload = {};
    open() {}
    send() {
      this.upload.onprogress({ loaded: 100, total: 100 });
      this.upload.onprogress({ loaded: 200, total: 100 });
      this.onprogress({ loaded: 30, total: 30 });
      this.onload();
    }
  };
  const onProgress = jest.fn();
  await createXhrTransport({ uploadCountsPerByte: 2 }).sendRequest({
    headers: {},
    signal: new AbortController().signal,
    onProgress,
  });
  expect(onProgress.mock.calls).toEqual([
    ['upload', 50, 100],
    ['upload', 100, 100],
    ['download', 30, 30],
  ]);
});

// When this fails after an upgrade of React Native, check whether `uploadCountsPerByte` can be deleted.
test('React Native on Android counts a byte in both overloads of FilterOutputStream.write', () => {
  expect(
    readFileSync(
      'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/modules/network/ProgressRequestBody.kt',
      'utf8',
    ),
  ).toMatch(
    /FilterOutputStream\(.*super\.write\(data, offset, byteCount\)\s+count \+= .*super\.write\(data\)\s+count\+\+/s,
  );
});
