import { setImmediate as flushTasks } from 'node:timers/promises';
import { createMemoryPlatform } from '../../../../../dev/standIns/createMemoryPlatform';
import { updateLockState } from '../../../../redux/features/lockSlice';
import { createAppStore } from '../../../../redux/store';
import { createScheduler } from '../../runtime/scheduler';
import {
  createPlaintextFiles,
  PlaintextFileClosedError,
} from '../plaintextFiles';

const BYTES = Uint8Array.of(1, 2, 3);

function createFixture() {
  const platform = createMemoryPlatform();
  const appStore = createAppStore();
  const scheduler = createScheduler(platform);
  const files = createPlaintextFiles({ platform, appStore, scheduler });
  return {
    platform,
    scheduler,
    createFile: (onRevoke?) => files.createFile({ extension: 'pdf', onRevoke }),
    listPaths: platform.plaintextCache.listPaths,
    setState: platform.appLifecycle.setState,
    setLocked: isLocked => appStore.dispatch(updateLockState({ isLocked })),
  };
}

describe.each([
  ['closeFile', (_fixture, file) => file.closeFile()],
  ['the lock', fixture => fixture.setLocked(true)],
  ['backgrounding', fixture => fixture.setState('background')],
  ['the end of the session', fixture => fixture.scheduler.stopScheduler()],
])('%s', (_name, triggerDeletion) => {
  test('deletes the file and rejects later operations', async () => {
    const fixture = createFixture();
    const file = await fixture.createFile();
    await file.appendBytes(BYTES);
    expect(fixture.listPaths()).toEqual([file.path]);
    triggerDeletion(fixture, file);
    await flushTasks();
    await expect(file.appendBytes(BYTES)).rejects.toThrow(
      PlaintextFileClosedError,
    );
    expect(fixture.listPaths()).toEqual([]);
  });

  test('waits for an append in flight, which would create the file again', async () => {
    const fixture = createFixture();
    const file = await fixture.createFile();
    const nativeWrite = Promise.withResolvers();
    fixture.platform.plaintextCache.appendBytes = async (path, data) => {
      await nativeWrite.promise;
      fixture.platform.disk.writeValue('cache', path, data);
    };
    const append = file.appendBytes(BYTES);
    await flushTasks();
    triggerDeletion(fixture, file);
    await flushTasks();
    nativeWrite.resolve();
    await append;
    await flushTasks();
    expect(fixture.listPaths()).toEqual([]);
  });
});

test('onRevoke can read the file, which is deleted even if it then throws', async () => {
  const { createFile, setLocked, listPaths, platform } = createFixture();
  const file = await createFile(async () => {
    await flushTasks();
    throw new Error(`content=${await file.readBytes(0, 10)}`);
  });
  await file.appendBytes(BYTES);
  setLocked(true);
  await flushTasks();
  await flushTasks();
  expect(listPaths()).toEqual([]);
  expect(platform.crashReporter.caughtErrors).toEqual([
    new Error('content=1,2,3'),
  ]);
});

test('createFile waits for the foreground and the unlock, also when backgrounding overtakes it', async () => {
  const { createFile, setLocked, setState, listPaths } = createFixture();
  const pendingFile = createFile();
  setState('background');
  await flushTasks();
  setLocked(true);
  setState('active');
  await flushTasks();
  expect(listPaths()).toEqual([]);
  setLocked(false);
  const { path } = await pendingFile;
  expect(listPaths()).toEqual([path]);
});

test('runWithSystemUi keeps only its own file through backgrounding, and not through the lock', async () => {
  const { createFile, setLocked, setState, listPaths } = createFixture();
  const [sharedFile] = [await createFile(), await createFile()];
  const onReturn = jest.fn();
  const sharing = sharedFile
    .runWithSystemUi(async () => setState('background'))
    .then(onReturn);
  await flushTasks();
  expect(listPaths()).toEqual([sharedFile.path]);
  expect(onReturn).not.toHaveBeenCalled();
  setLocked(true);
  await flushTasks();
  expect(listPaths()).toEqual([]);
  setState('active');
  await sharing;
});
