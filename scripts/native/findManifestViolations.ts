import { APP_JOIN_URL } from '@wardline/protocol';
import { XMLParser } from 'fast-xml-parser';

const [LINK_SCHEME, LINK_HOST] = APP_JOIN_URL.split('://');

const REQUIRED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_LOCAL_NETWORK',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.RECORD_AUDIO',
  // A closed app cannot alert without these.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'android.permission.WAKE_LOCK',
];
const REQUIRED_IOS_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** None of these reads or writes the gallery; the system photo picker needs no permission. */
const ALLOWED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'DETECT_SCREEN_CAPTURE',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
].map(name => `android.permission.${name}`);

const createNamedElements = (...names: string[]) =>
  names.map(name => ({ 'android:name': name }));

/** The manifest must have a component with each set of attributes and child elements. */
const REQUIRED_ANDROID_COMPONENTS = [
  {
    'android:name': '.MainActivity',
    'android:exported': 'true',
    // A link or a notification would otherwise start a second activity.
    'android:launchMode': 'singleTask',
    'intent-filter': {
      action: createNamedElements('android.intent.action.VIEW'),
      category: createNamedElements(
        'android.intent.category.DEFAULT',
        'android.intent.category.BROWSABLE',
      ),
      data: { 'android:scheme': LINK_SCHEME, 'android:host': LINK_HOST },
    },
  },
  {
    'android:name': '.WakeService',
    'android:foregroundServiceType': 'specialUse',
    property: createNamedElements(
      'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
    ),
  },
  { 'android:name': '.WakeTaskService' },
  { 'android:name': '.ReminderReceiver' },
  { 'android:name': '.ScheduleReceiver' },
  {
    'android:name': '.RestartReceiver',
    'intent-filter': {
      action: createNamedElements(
        'android.intent.action.BOOT_COMPLETED',
        'android.intent.action.MY_PACKAGE_REPLACED',
      ),
    },
  },
  { 'android:name': '.ShareTargetReceiver' },
  {
    'android:name': '.PlaintextFileProvider',
    'android:authorities': '${applicationId}.plaintext',
    'android:grantUriPermissions': 'true',
    'meta-data': { 'android:resource': '@xml/plaintext_paths' },
  },
].map(component => ({ 'android:exported': 'false', ...component }));

const EXPECTED_APPLICATION_ATTRIBUTES = {
  'android:allowBackup': 'false',
  'android:dataExtractionRules': '@xml/data_extraction_rules',
  // The React Native Gradle plugin sets this placeholder to false for release builds.
  'android:usesCleartextTraffic': '${usesCleartextTraffic}',
  // A network security configuration would override the attribute above.
  'android:networkSecurityConfig': undefined,
};

const FORBIDDEN_IOS_KEYS = [
  'NSPhotoLibraryAddUsageDescription',
  'UIFileSharingEnabled',
  'NSAllowsArbitraryLoads',
  'NSAllowsLocalNetworking',
  'NSExceptionDomains',
];

type Attributes = Partial<Record<string, string>>;

interface AndroidManifest {
  readonly 'uses-permission'?: readonly Attributes[];
  readonly application?: Readonly<Record<string, unknown>>;
}

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name => name === 'uses-permission',
});

function parseAndroidManifest(xml: string): AndroidManifest {
  return xmlParser.parse(xml).manifest;
}

/** Whether `actual` has every attribute and child of `expected`. An array holds sibling elements with one tag. */
function containsNode(actual: unknown, expected: unknown): boolean {
  if (Array.isArray(expected)) {
    return expected.every(element => containsNode(actual, element));
  }
  if (Array.isArray(actual)) {
    return actual.some(element => containsNode(element, expected));
  }
  return typeof expected === 'object' && expected !== null
    ? Object.entries(expected).every(([name, node]) =>
        containsNode(Object(actual)[name], node),
      )
    : actual === expected;
}

function findComponentViolations({ application }: AndroidManifest): string[] {
  const components = ['activity', 'service', 'receiver', 'provider'].flatMap(
    tag => application?.[tag] ?? [],
  );
  return REQUIRED_ANDROID_COMPONENTS.filter(
    expected => !containsNode(components, expected),
  ).map(
    expected =>
      `Android component is missing: expected=${JSON.stringify(expected)}`,
  );
}

/** Checks the app's manifest together with the permissions that Gradle merges in from `libraryXmls`. */
export function findAndroidViolations(
  appXml: string,
  libraryXmls: readonly string[],
): string[] {
  const appManifest = parseAndroidManifest(appXml);
  const permissions = [
    appManifest,
    ...libraryXmls.map(parseAndroidManifest),
  ].flatMap(manifest => manifest['uses-permission'] ?? []);
  const acceptedNames = new Set([
    ...REQUIRED_ANDROID_PERMISSIONS,
    ...ALLOWED_ANDROID_PERMISSIONS,
  ]);
  const removedNames = permissions
    .filter(permission => permission['tools:node'] === 'remove')
    .map(permission => permission['android:name']);
  const names = permissions
    .flatMap(permission => permission['android:name'] ?? [])
    .filter(name => !removedNames.includes(name));

  return [
    ...REQUIRED_ANDROID_PERMISSIONS.filter(name => !names.includes(name)).map(
      name => `Android permission is missing: name=${name}`,
    ),
    ...names
      .filter(name => !acceptedNames.has(name))
      .map(name => `Android permission is not allowed: name=${name}`),
    ...findComponentViolations(appManifest),
    ...Object.entries(EXPECTED_APPLICATION_ATTRIBUTES).flatMap(
      ([name, expected]) => {
        const actual = appManifest.application?.[name];
        return actual === expected
          ? []
          : `${name} mismatch: expected=${expected} actual=${actual}`;
      },
    ),
  ];
}

export function findIosViolations(
  releasePlist: string,
  debugPlist: string,
): string[] {
  const violations = FORBIDDEN_IOS_KEYS.filter(key =>
    new RegExp(`<key>${key}</key>(?!\\s*<false/>)`).test(releasePlist),
  ).map(key => `Info.plist key is not allowed: key=${key}`);

  for (const key of REQUIRED_IOS_KEYS) {
    if (!releasePlist.includes(`<key>${key}</key>`)) {
      violations.push(`Info.plist key is missing: key=${key}`);
    }
  }
  const schemePattern = new RegExp(
    `<key>CFBundleURLSchemes</key>\\s*<array>\\s*<string>${LINK_SCHEME}</string>`,
  );
  if (!schemePattern.test(releasePlist)) {
    violations.push(`Info.plist URL scheme is missing: scheme=${LINK_SCHEME}`);
  }
  if (
    debugPlist.replace(
      /(NSAllowsLocalNetworking<\/key>\s*)<true\/>/,
      '$1<false/>',
    ) !== releasePlist
  ) {
    violations.push(
      'Info-Debug.plist must differ from Info.plist only in NSAllowsLocalNetworking',
    );
  }
  return violations;
}
