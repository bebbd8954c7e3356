const DEVELOPMENT_PATH_PATTERN =
  /^(dev|test|bench|server|scripts)\/|\/__tests__\//;

/** Node and Chromium have these, so no other test notices their use. */
const MISSING_HERMES_API_PATTERN =
  /\bIntl\.(DisplayNames|DurationFormat|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter|supportedValuesOf)\(|\.toSorted\(|\bArray\.fromAsync\(/;

/** On Hermes these keep the time zone that the process started in. */
const LOCAL_DATE_METHOD_PATTERN =
  /\.[gs]et(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)\(/;

export interface BundleModule {
  /** Relative to the project, with forward slashes. */
  readonly path: string;
  readonly source: string;
}

export function findBundleViolations(
  modules: readonly BundleModule[],
): string[] {
  return modules
    .filter(({ path }) => !path.includes('node_modules/'))
    .flatMap(({ path, source }) => {
      if (DEVELOPMENT_PATH_PATTERN.test(path)) {
        return `release bundle contains a non-app module: path=${path}`;
      }
      const dateCall = LOCAL_DATE_METHOD_PATTERN.exec(source)?.[0];
      if (dateCall) {
        return `use LocalCalendar instead of Date${dateCall}): path=${path}`;
      }
      const apiCall = MISSING_HERMES_API_PATTERN.exec(source)?.[0];
      return apiCall ? `Hermes lacks ${apiCall}): path=${path}` : [];
    });
}
