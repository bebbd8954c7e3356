import { readFileSync } from 'node:fs';
import { findBundleViolations } from '../../scripts/native/findBundleViolations';
import {
  findAndroidViolations,
  findIosViolations,
} from '../../scripts/native/findManifestViolations';
import {
  findGradleViolations,
  findIosAlertViolations,
  findModuleViolations,
  findVersionViolations,
} from '../../scripts/native/findProjectViolations';

const manifest = readFileSync(
  'android/app/src/main/AndroidManifest.xml',
  'utf8',
);
const libraryManifest = readFileSync(
  'node_modules/@dr.pogodin/react-native-fs/android/src/main/AndroidManifest.xml',
  'utf8',
);
const releasePlist = readFileSync('ios/Wardline/Info.plist', 'utf8');
const debugPlist = readFileSync('ios/Wardline/Info-Debug.plist', 'utf8');
const appScript = readFileSync('android/app/build.gradle', 'utf8');
const xcodeProject = readFileSync(
  'ios/Wardline.xcodeproj/project.pbxproj',
  'utf8',
);

test('both manifests declare local network access, and no gallery writes, backup or cleartext in release', () => {
  expect(findAndroidViolations(manifest, [libraryManifest])).toEqual([]);
  expect(findIosViolations(releasePlist, debugPlist)).toEqual([]);
});

test.each([
  [
    'WRITE_EXTERNAL_STORAGE',
    /<uses-permission [^>]*WRITE_EXTERNAL_STORAGE[^>]*>/,
    '',
  ],
  [
    'READ_MEDIA_IMAGES',
    'READ_EXTERNAL_STORAGE" tools:node="remove"',
    'READ_MEDIA_IMAGES"',
  ],
  ['allowBackup', 'android:allowBackup="false"', ''],
  ['usesCleartextTraffic', '${usesCleartextTraffic}', 'true'],
])(
  'an Android manifest that allows %s is reported',
  (name, pattern, replacement) => {
    expect(
      findAndroidViolations(manifest.replace(pattern, replacement), [
        libraryManifest,
      ]),
    ).toEqual([expect.stringContaining(name)]);
  },
);

test.each([
  [
    'NSPhotoLibraryAddUsageDescription',
    'CFBundleSignature',
    'NSPhotoLibraryAddUsageDescription',
  ],
  ['NSAllowsArbitraryLoads', /(ArbitraryLoads<\/key>\s*)<false/, '$1<true'],
  ['NSAllowsLocalNetworking', /(LocalNetworking<\/key>\s*)<false/, '$1<true'],
])('an Info.plist that sets %s is reported', (key, pattern, replacement) => {
  expect(
    findIosViolations(releasePlist.replace(pattern, replacement), debugPlist),
  ).toEqual([
    expect.stringContaining(`key=${key}`),
    expect.stringContaining('Info-Debug.plist'),
  ]);
});

test.each([
  ['ACCESS_LOCAL_NETWORK', 'NSLocalNetworkUsageDescription'],
  ['CAMERA', 'NSCameraUsageDescription'],
  ['RECORD_AUDIO', 'NSMicrophoneUsageDescription'],
])('a manifest without %s or %s is reported', (permission, key) => {
  const removeKey = plist => plist.replace(key, '');
  expect([
    ...findAndroidViolations(manifest.replace(permission, 'INTERNET'), []),
    ...findIosViolations(removeKey(releasePlist), removeKey(debugPlist)),
  ]).toEqual([
    expect.stringContaining(`missing: name=android.permission.${permission}`),
    expect.stringContaining(`missing: key=${key}`),
  ]);
});

test.each([
  ['POST_NOTIFICATIONS', 'POST_NOTIFICATIONS', 'INTERNET'],
  ['WAKE_LOCK', 'WAKE_LOCK"', '$& tools:node="remove"'],
  ['.MainActivity', 'scheme="wardline"', 'scheme="other"'],
  ['BROWSABLE', 'category.BROWSABLE', 'category.INFO'],
  ['.RestartReceiver', 'action.BOOT_COMPLETED', 'action.REBOOT'],
  ['.PlaintextFileProvider', 'android:grantUriPermissions="true"', ''],
  ['FGS_SUBTYPE', /<property[^>]*>/, ''],
  ['.WakeService', '"specialUse"', '"dataSync"'],
  [
    '.WakeTaskService',
    /(WakeTaskService" android:exported=)"false"/,
    '$1"true"',
  ],
])(
  'an Android manifest that misdeclares %s is reported',
  (name, pattern, replacement) => {
    expect(
      findAndroidViolations(manifest.replace(pattern, replacement), []),
    ).toEqual([expect.stringContaining(name)]);
  },
);

test('an Info.plist without the link scheme is reported', () => {
  const removeScheme = plist => plist.replace('<string>wardline</string>', '');
  expect(
    findIosViolations(removeScheme(releasePlist), removeScheme(debugPlist)),
  ).toEqual([expect.stringContaining('scheme=wardline')]);
});

test('iOS builds require the Time Sensitive entitlement and the urgent sound', () => {
  const entitlements = readFileSync(
    'ios/Wardline/Wardline.entitlements',
    'utf8',
  );
  expect(findIosAlertViolations(xcodeProject, entitlements)).toEqual([]);
  expect(
    findIosAlertViolations(
      xcodeProject
        .replace('CODE_SIGN_ENTITLEMENTS', '')
        .replace('urgent.wav in Resources */,', ''),
      entitlements.replace('<true/>', '<false/>'),
    ),
  ).toEqual(
    ['time-sensitive', 'CODE_SIGN_ENTITLEMENTS', 'urgent.wav'].map(name =>
      expect.stringContaining(name),
    ),
  );
});

test('both native projects have the version of package.json', () => {
  const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
  expect(findVersionViolations(version, appScript, xcodeProject)).toEqual([]);
  expect(findVersionViolations('0.1.0', appScript, xcodeProject)).toEqual([
    expect.stringContaining('platform=android expected=0.1.0'),
    expect.stringContaining('platform=ios expected=0.1.0'),
  ]);
});

test('Android builds require API 26 and exclude the install referrer client', () => {
  expect(
    findGradleViolations(
      readFileSync('android/build.gradle', 'utf8'),
      appScript,
    ),
  ).toEqual([]);
  expect(findGradleViolations('minSdkVersion = 25', '')).toEqual([
    expect.stringContaining('minimum=26 actual=25'),
    expect.stringContaining('installreferrer'),
  ]);
});

test('a module spec without a registered implementation is reported', () => {
  expect(
    findModuleViolations(['NativeFirst.ts', 'NativeSecond.ts'], {
      androidPackage: 'NativeFirstSpec.NAME to ::FirstModule',
      xcodeProject: '/* SecondModule.mm in Sources */,',
      iosClassNames: { First: 'FirstModule', Second: 'SecondModule' },
    }),
  ).toEqual([
    expect.stringContaining('name=First platform=ios'),
    expect.stringContaining('name=Second platform=android'),
  ]);
});

test('development modules, local Date methods and APIs that Hermes lacks are reported', () => {
  expect(
    findBundleViolations([
      { path: 'dev/standIns/clock.ts', source: '' },
      { path: 'src/names.ts', source: 'new Intl.ListFormat(locale)' },
      { path: 'src/dates.ts', source: 'new Intl.DateTimeFormat(locale)' },
      { path: 'src/days.ts', source: 'new Date().setHours(0)' },
      { path: 'node_modules/library/dev/index.js', source: '' },
    ]),
  ).toEqual([
    expect.stringContaining('dev/standIns/clock.ts'),
    'Hermes lacks Intl.ListFormat(): path=src/names.ts',
    'use LocalCalendar instead of Date.setHours(): path=src/days.ts',
  ]);
});
