import type { AppConfig } from './appConfig';

export interface BuildVariables {
  readonly WARDLINE_SERVER_URL?: string;
  readonly WARDLINE_DOWNLOAD_URL?: string;
  readonly WARDLINE_SENTRY_DSN?: string;
}

export interface BuildConfig extends AppConfig {
  readonly sentryDsn?: string;
}

// Patterns are used because React Native's URL class accepts malformed input.
const ORIGIN_PATTERN = /^(\w+):\/\/([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?\/?$/i;
const URL_PATTERN = /^(\w+):\/\/[^\s/]\S*$/;

/** Throws an error that names the first missing or invalid variable. */
export function parseBuildConfig(
  variables: BuildVariables,
  allowedSchemes: readonly string[] = ['https'],
): BuildConfig {
  function parseUrl(
    name: keyof BuildVariables,
    pattern: RegExp,
    description: string,
  ): string {
    const url = variables[name]?.trim() ?? '';
    const scheme = pattern.exec(url)?.[1]?.toLowerCase();
    if (!scheme || !allowedSchemes.includes(scheme)) {
      throw new Error(
        `${name} must be an ${allowedSchemes.join(' or ')} ${description}: actual="${url}". Set it in .env and rebuild.`,
      );
    }
    return scheme + url.slice(scheme.length);
  }

  return {
    serverUrl: parseUrl(
      'WARDLINE_SERVER_URL',
      ORIGIN_PATTERN,
      'origin without a path',
    ).replace(/\/$/, ''),
    downloadUrl: parseUrl('WARDLINE_DOWNLOAD_URL', URL_PATTERN, 'URL'),
    sentryDsn: variables.WARDLINE_SENTRY_DSN?.trim()
      ? parseUrl('WARDLINE_SENTRY_DSN', URL_PATTERN, 'URL')
      : undefined,
  };
}
