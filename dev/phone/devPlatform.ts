import { buildVariables } from '../../src/config/buildVariables';
import { parseBuildConfig } from '../../src/config/parseBuildConfig';
import type { Platform, Transport } from '../../src/platform';
import { createNativePlatform } from '../../src/platform/native/createNativePlatform';
import { createMemoryPushChannel } from '../standIns/pushChannel';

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

const nativePlatform = createNativePlatform(config);
let latestConversationId: string | undefined;

/** Records the latest conversation id on the socket, so that a wake can be fired without typing one. */
const transport: Transport = {
  ...nativePlatform.transport,
  openSocket: (url, handlers) =>
    nativePlatform.transport.openSocket(url, {
      ...handlers,
      onFrame(frame) {
        latestConversationId =
          /"conversationId":"([^"]+)"/.exec(frame)?.[1] ?? latestConversationId;
        handlers.onFrame(frame);
      },
    }),
};

export const pushChannel = createMemoryPushChannel();
export const platform: Platform = { ...nativePlatform, transport, pushChannel };

export function wakeLatestConversation(): void {
  if (latestConversationId) {
    pushChannel.fireWake(latestConversationId);
  }
}
