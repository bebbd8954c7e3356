import { MINUTE_MS } from '@wardline/protocol';
import { PermissionsAndroid, Platform } from 'react-native';
import { getDeviceName } from 'react-native-device-info';
import PdfShareAndroid from '../specs/NativePdfShareAndroid';
import SensitiveClipboard from '../specs/NativeSensitiveClipboard';
import {
  clipboard,
  deviceInfo,
  requestLocalNetworkAccess,
  shareSheet,
} from '../systemServices';

jest.mock('react-native', () => ({
  PermissionsAndroid: {
    PERMISSIONS: { ACCESS_LOCAL_NETWORK: 'ACCESS_LOCAL_NETWORK' },
    request: jest.fn(),
  },
  Platform: {},
  TurboModuleRegistry: {
    get: () => ({ sharePdf: jest.fn() }),
    getEnforcing: () => ({ copyText: jest.fn() }),
  },
}));
jest.mock('react-native-device-info', () => ({
  getDeviceName: jest.fn(),
  getModel: () => 'iPhone 16 Pro',
}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-share', () => ({}));

afterEach(() => jest.clearAllMocks());

test.each([
  ['ios', 'iPhone', 'iPhone 16 Pro'],
  ['android', 'Amara’s Galaxy', 'Amara’s Galaxy'],
])('on %s, a device named %j is %j', async (os, systemName, expectedName) => {
  Platform.OS = os;
  getDeviceName.mockResolvedValue(systemName);
  expect(await deviceInfo.getDeviceName()).toBe(expectedName);
});

test.each([
  [true, 'shared'],
  [false, 'cancelled'],
])(
  'on Android, the chooser result %s is the outcome %s',
  async (isChosen, expectedOutcome) => {
    PdfShareAndroid.sharePdf.mockResolvedValue(isChosen);
    expect(await shareSheet.sharePdf('/cache/a.pdf')).toBe(expectedOutcome);
    expect(PdfShareAndroid.sharePdf.mock.calls).toEqual([['/cache/a.pdf']]);
  },
);

test('text is copied as sensitive, with a lifetime', () => {
  clipboard.copyText('Bed 4: K 6.8');
  expect(SensitiveClipboard.copyText.mock.calls).toEqual([
    ['Bed 4: K 6.8', 10 * MINUTE_MS],
  ]);
});

test.each([
  ['android', 37, ['ACCESS_LOCAL_NETWORK']],
  ['android', 36, []],
  ['ios', '37.0', []],
])('%s %s requests the permissions %j', async (os, version, expectedNames) => {
  Object.assign(Platform, { OS: os, Version: version });
  await requestLocalNetworkAccess({});
  expect(PermissionsAndroid.request.mock.calls.map(([name]) => name)).toEqual(
    expectedNames,
  );
});
