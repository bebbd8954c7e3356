/** react-native-nitro-image reads `Bitmap.Config.HARDWARE` without a version check. */
const MIN_ANDROID_API_LEVEL = 26;

export function findGradleViolations(
  rootScript: string,
  appScript: string,
): string[] {
  const violations: string[] = [];
  const apiLevel = Number(/minSdkVersion = (\d+)/.exec(rootScript)?.[1] ?? 0);
  if (apiLevel < MIN_ANDROID_API_LEVEL) {
    violations.push(
      `minSdkVersion is too low: minimum=${MIN_ANDROID_API_LEVEL} actual=${apiLevel}`,
    );
  }
  if (!appScript.includes('exclude group: "com.android.installreferrer"')) {
    violations.push(
      'dependency is not excluded: group=com.android.installreferrer',
    );
  }
  return violations;
}

/** Without these, iOS delivers an urgent message like any other, and reports no error. */
export function findIosAlertViolations(
  xcodeProject: string,
  entitlements: string,
): string[] {
  return Object.entries({
    'time-sensitive':
      /usernotifications\.time-sensitive<\/key>\s*<true\/>/.test(entitlements),
    CODE_SIGN_ENTITLEMENTS:
      xcodeProject.match(/CODE_SIGN_ENTITLEMENTS = /g)?.length ===
      xcodeProject.match(/INFOPLIST_FILE = /g)?.length,
    'urgent.wav': xcodeProject.includes('urgent.wav in Resources */,'),
  }).flatMap(([name, isDeclared]) =>
    isDeclared ? [] : `iOS alert setting is missing: name=${name}`,
  );
}

/** `DeviceInfo.getAppVersion` reads the native version, which a device transfer and deferred payloads compare. */
export function findVersionViolations(
  packageVersion: string,
  appScript: string,
  xcodeProject: string,
): string[] {
  return Object.entries({
    android: appScript.match(/(?<=versionName ")[^"]*/g),
    ios: xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]*/g),
  }).flatMap(([platform, versions]) =>
    versions?.every(version => version === packageVersion)
      ? []
      : `version differs from package.json: platform=${platform} expected=${packageVersion} actual=${versions}`,
  );
}

interface ModuleRegistries {
  /** The source of `WardlinePackage.kt`. */
  readonly androidPackage: string;
  readonly xcodeProject: string;
  /** `codegenConfig.ios.modulesProvider` of `package.json`. */
  readonly iosClassNames: Partial<Record<string, string>>;
}

/** A spec without a registered implementation crashes the app at start. */
export function findModuleViolations(
  specFileNames: readonly string[],
  { androidPackage, xcodeProject, iosClassNames }: ModuleRegistries,
): string[] {
  return specFileNames.flatMap(fileName => {
    const name = fileName.replace(/^Native|\.ts$/g, '');
    return Object.entries({
      android: androidPackage.includes(`Native${name}Spec.NAME to`),
      ios:
        name.endsWith('Android') ||
        xcodeProject.includes(`${iosClassNames[name]}.mm in Sources */,`),
    }).flatMap(([platform, isRegistered]) =>
      isRegistered
        ? []
        : `native module is not registered: name=${name} platform=${platform}`,
    );
  });
}
