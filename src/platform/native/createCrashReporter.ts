import {
  captureException,
  createReactNativeRewriteFrames,
  getClient,
  init,
  reactNativeErrorHandlersIntegration,
} from '@sentry/react-native';
import type { CrashReporter } from '../system';
import { redactCrashEvent } from './redactCrashEvent';

export interface CrashReporterOptions {
  /** Without a DSN, Sentry is never initialised. */
  readonly dsn?: string;
  readonly release?: string;
  readonly dist?: string;
}

function createSentryClient(options: CrashReporterOptions) {
  init({
    ...options,
    // The native SDKs send messages, breadcrumbs and device ids without passing them through JavaScript.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      reactNativeErrorHandlersIntegration(),
      createReactNativeRewriteFrames(),
    ],
  });

  const client = getClient();
  // Sentry skips `beforeSend` and event processors when it reports an error of its own, but not this hook.
  client?.on('beforeSendEvent', (event, hint) => {
    const redactedEvent = redactCrashEvent(event, hint?.originalException);
    for (const key of Object.keys(event)) {
      Reflect.deleteProperty(event, key);
    }
    Object.assign(event, redactedEvent);
  });
  return client;
}

export function createCrashReporter(
  options: CrashReporterOptions,
): CrashReporter {
  let client: ReturnType<typeof createSentryClient>;

  return {
    setEnabled(isEnabled) {
      if (isEnabled && options.dsn !== undefined) {
        client ??= createSentryClient(options);
      }
      if (client) {
        client.getOptions().enabled = isEnabled;
      }
    },

    reportError(error) {
      if (client?.getOptions().enabled) {
        captureException(error);
      }
    },
  };
}
