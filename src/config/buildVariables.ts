import {
  WARDLINE_DOWNLOAD_URL as downloadUrl,
  WARDLINE_SENTRY_DSN as sentryDsn,
  WARDLINE_SERVER_URL as serverUrl,
} from '@env';
import type { BuildVariables } from './parseBuildConfig';

export const buildVariables: BuildVariables = {
  WARDLINE_SERVER_URL: serverUrl,
  WARDLINE_DOWNLOAD_URL: downloadUrl,
  WARDLINE_SENTRY_DSN: sentryDsn,
};
