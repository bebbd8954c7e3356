import { XMLParser } from 'fast-xml-parser';

/** Without these, the system blocks connections to a server on the local network, and the microphone. */
const REQUIRED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_LOCAL_NETWORK',
  'android.permission.RECORD_AUDIO',
  // A closed app cannot alert without these.
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'android.permission.WAKE_LOCK',
];
const REQUIRED_IOS_KEYS = [
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
];

/** None of these reads or writes the gallery; the system photo picker needs no permission. */
const ALLOWED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
].map(name => `android.permission.${name}`);

/** The manifest must have a service or receiver with each set of attributes. */
const REQUIRED_ANDROID_COMPONENTS = [
  {
    'android:name': '.WakeService',
    'android:foregroundServiceType': 'specialUse',
  },
  { 'android:name': '.WakeTaskService' },
  { 'android:name': '.ReminderReceiver' },
  { 'android:name': '.ScheduleReceiver' },
  { 'android:name': '.RestartReceiver' },
].map(attributes => ({ ...attributes, 'android:exported': 'false' }));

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
  readonly application?: Attributes &
    Partial<Record<'service' | 'receiver', readonly Attributes[]>>;
}

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name => ['uses-permission', 'service', 'receiver'].includes(name),
});

function parseAndroidManifest(xml: string): AndroidManifest {
  return xmlParser.parse(xml).manifest;
}

function findComponentViolations({ application }: AndroidManifest): string[] {
  const components = [
    ...(application?.service ?? []),
    ...(application?.receiver ?? []),
  ];
  return REQUIRED_ANDROID_COMPONENTS.filter(
    expected =>
      !components.some(component =>
        Object.entries(expected).every(
          ([name, value]) => component[name] === value,
        ),
      ),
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
    ...permissions
      .filter(permission => permission['tools:node'] === 'remove')
      .map(permission => permission['android:name']),
  ]);
  const names = permissions.map(permission => permission['android:name']);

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
