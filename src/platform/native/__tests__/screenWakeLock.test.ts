import { activateKeepAwake } from '@sayem314/react-native-keep-awake';
import { screenWakeLock } from '../screenWakeLock';

const mockListeners = new Set();
jest.mock('react-native', () => ({
  AppState: {
    addEventListener(_type, listener) {
      mockListeners.add(listener);
      return { remove: () => mockListeners.delete(listener) };
    },
  },
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('a new activity gets the flag only while the lock is held', () => {
  const resumeActivity = () =>
    mockListeners.forEach(listener => listener('active'));
  const releaseLock = screenWakeLock.keepAwake();
  resumeActivity();
  expect(activateKeepAwake).toHaveBeenCalledTimes(2);
  releaseLock();
  resumeActivity();
  expect(activateKeepAwake).toHaveBeenCalledTimes(2);
});
