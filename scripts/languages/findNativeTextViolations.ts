import { type Language, LANGUAGES } from '@wardline/protocol';
import { findTextViolations } from './findTextViolations';

const ANDROID_DIRECTORY = 'android/app/src/main';

/** `pattern` captures a key and its text. */
const parseTexts = (source: string, pattern: RegExp) =>
  Object.fromEntries(
    Array.from(source.matchAll(pattern), ([, key = '', text = '']) => [
      key,
      text,
    ]),
  );

/** Checks the Android strings, the iOS purpose strings and their registration. `readText` takes a path in the project. */
export function findNativeTextViolations(
  readText: (path: string) => string,
): string[] {
  const readAndroidTexts = (language: Language) =>
    parseTexts(
      readText(
        `${ANDROID_DIRECTORY}/res/values${language === 'en' ? '' : `-${language}`}/strings.xml`,
      ),
      /<string name="(\w+)">([^<']*)<\/string>/g,
    );
  const readIosTexts = (language: Language) =>
    parseTexts(
      readText(`ios/Wardline/${language}.lproj/InfoPlist.strings`),
      /^"(\w+)" = "([^"]*)";$/gm,
    );
  const purposeStrings = parseTexts(
    readText('ios/Wardline/Info.plist'),
    /<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g,
  );
  const xcodeProject = readText('ios/Wardline.xcodeproj/project.pbxproj');
  const manifest = readText(`${ANDROID_DIRECTORY}/AndroidManifest.xml`);
  const localeConfig = readText(
    `${ANDROID_DIRECTORY}/res/xml/locales_config.xml`,
  );

  return [
    ...findTextViolations('strings.xml', readAndroidTexts),
    ...findTextViolations('InfoPlist.strings', readIosTexts),
    ...Object.keys({ ...purposeStrings, ...readIosTexts('en') })
      .filter(key => purposeStrings[key] !== readIosTexts('en')[key])
      .map(
        key => `en.lproj/InfoPlist.strings differs from Info.plist: key=${key}`,
      ),
    ...LANGUAGES.flatMap(language =>
      Object.entries({
        android:
          manifest.includes('android:localeConfig="@xml/locales_config"') &&
          localeConfig.includes(`<locale android:name="${language}"`),
        ios:
          xcodeProject.includes('InfoPlist.strings in Resources */,') &&
          xcodeProject.includes(
            `Wardline/${language}.lproj/InfoPlist.strings`,
          ) &&
          xcodeProject.includes(`/* ${language} */,`) &&
          new RegExp(`knownRegions = \\([^)]*\\s${language},`).test(
            xcodeProject,
          ),
      }).flatMap(([platform, isRegistered]) =>
        isRegistered
          ? []
          : `language is not registered: language=${language} platform=${platform}`,
      ),
    ),
  ];
}
