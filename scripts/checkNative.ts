// Checks the native app as far as is possible without Xcode or the Android SDK.
import { execFileSync } from 'node:child_process';
import {
  globSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findNativeTextViolations } from './languages/findNativeTextViolations';
import {
  findBundleViolations,
  type BundleModule,
} from './native/findBundleViolations';
import {
  findAndroidViolations,
  findIosViolations,
} from './native/findManifestViolations';
import {
  findGradleViolations,
  findIosAlertViolations,
  findModuleViolations,
  findVersionViolations,
} from './native/findProjectViolations';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const PLATFORMS = ['android', 'ios'] as const;
const METRO_WORKER_COUNT = 2;
/** A release bundle does not compile without these. The bundles made here are discarded. */
const EXAMPLE_BUILD_VARIABLES = {
  WARDLINE_SERVER_URL: 'https://chat.example.org',
  WARDLINE_DOWNLOAD_URL: 'https://example.org/wardline',
};
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

type PlatformName = (typeof PLATFORMS)[number];

interface LinkedLibrary {
  readonly name: string;
  readonly root: string;
  readonly platforms: Record<PlatformName, object | null>;
}

function readText(filePath: string): string {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** Returns the standard output. A failure throws an error that holds both output streams. */
function runCommand(
  command: string,
  commandArguments: readonly string[],
): string {
  return execFileSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...EXAMPLE_BUILD_VARIABLES },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

function runReactNative(
  subcommand: string,
  options: Record<string, string | number> = {},
): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    String(value),
  ]);
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    subcommand,
    ...flags,
  ]);
}

function checkProjects(): string[] {
  const libraries: LinkedLibrary[] = Object.values(
    JSON.parse(runReactNative('config')).dependencies,
  );
  const libraryManifests = libraries.flatMap(({ root }) =>
    globSync('android/src/main/AndroidManifest*.xml', { cwd: root }).map(name =>
      readText(path.join(root, name)),
    ),
  );
  console.log(`autolinking: ${libraries.length} libraries`);
  const { codegenConfig, version } = JSON.parse(readText('package.json'));
  const appScript = readText('android/app/build.gradle');
  const xcodeProject = readText('ios/Wardline.xcodeproj/project.pbxproj');

  return [
    ...PLATFORMS.flatMap(platform =>
      libraries
        .filter(library => !library.platforms[platform])
        .map(
          ({ name }) =>
            `library is not autolinked: name=${name} platform=${platform}`,
        ),
    ),
    ...findAndroidViolations(
      readText('android/app/src/main/AndroidManifest.xml'),
      libraryManifests,
    ),
    ...findIosViolations(
      readText('ios/Wardline/Info.plist'),
      readText('ios/Wardline/Info-Debug.plist'),
    ),
    ...findNativeTextViolations(readText),
    ...findGradleViolations(readText('android/build.gradle'), appScript),
    ...findIosAlertViolations(
      xcodeProject,
      readText('ios/Wardline/Wardline.entitlements'),
    ),
    ...findVersionViolations(version, appScript, xcodeProject),
    ...findModuleViolations(
      readdirSync(path.join(PROJECT_DIRECTORY, codegenConfig.jsSrcsDir)),
      {
        androidPackage: readText(
          'android/app/src/main/java/org/wardline/app/WardlinePackage.kt',
        ),
        xcodeProject,
        iosClassNames: codegenConfig.ios.modulesProvider,
      },
    ),
  ];
}

function checkCodegen(
  platform: PlatformName,
  outputDirectory: string,
): string[] {
  const outputPath = path.join(outputDirectory, platform);
  runReactNative('codegen', { platform, outputPath });
  const fileCount = globSync('**/*.{h,cpp,mm,java}', {
    cwd: outputPath,
  }).length;
  console.log(`${platform} codegen: ${fileCount} source files`);
  return fileCount > 0
    ? []
    : [`codegen wrote no source file: platform=${platform}`];
}

/** Metro writes an indexed source map, with one section per module. */
function readBundleModules(sourceMapPath: string): BundleModule[] {
  const sections: { map: { sources: string[]; sourcesContent: string[] } }[] =
    JSON.parse(readText(sourceMapPath)).sections;
  return sections.flatMap(({ map }) =>
    map.sources.map((sourcePath, index) => ({
      path: path
        .relative(PROJECT_DIRECTORY, sourcePath)
        .replaceAll(path.sep, '/'),
      source: map.sourcesContent[index] ?? '',
    })),
  );
}

function checkBundle(
  platform: PlatformName,
  outputDirectory: string,
): string[] {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'max-workers': METRO_WORKER_COUNT,
  });
  const hermescPath = path.join(
    PROJECT_DIRECTORY,
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  runCommand(hermescPath, [
    '-w',
    '-O',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);

  const modules = readBundleModules(`${bundlePath}.map`);
  const megabytes = (statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `${platform} bundle: ${modules.length} modules, ${megabytes} MB of Hermes bytecode`,
  );

  return modules.some(module => module.path === 'App.tsx')
    ? findBundleViolations(modules)
    : [`source map does not list App.tsx: platform=${platform}`];
}

function runNativeChecks() {
  const violations = checkProjects();
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wardline-native-'));
  try {
    for (const platform of PLATFORMS) {
      violations.push(
        ...checkCodegen(platform, outputDirectory),
        ...checkBundle(platform, outputDirectory),
      );
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
  for (const violation of new Set(violations)) {
    console.error(violation);
    process.exitCode = 1;
  }
}

runNativeChecks();
