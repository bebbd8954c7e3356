import { createServices } from '../../src/bootstrap/createServices';
import { createNotificationFormatter } from '../../src/components/app/notificationFormatter';
import { buildVariables } from '../../src/config/buildVariables';
import { parseBuildConfig } from '../../src/config/parseBuildConfig';
import { createNativePlatform } from '../../src/platform/native/createNativePlatform';

/** Where `npm run dev` listens by default. */
const DEV_SERVER_URL = 'http://localhost:5273';

export const config = parseBuildConfig(
  {
    ...buildVariables,
    WARDLINE_SERVER_URL: buildVariables.WARDLINE_SERVER_URL ?? DEV_SERVER_URL,
    WARDLINE_DOWNLOAD_URL:
      buildVariables.WARDLINE_DOWNLOAD_URL ?? DEV_SERVER_URL,
  },
  ['http', 'https'],
);

export const platform = createNativePlatform(config);
export const services = createServices(
  platform,
  config,
  createNotificationFormatter,
);
