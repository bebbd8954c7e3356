import {
  MAX_CODE_REQUESTS_PER_HOUR,
  MINUTE_MS,
  ProtocolError,
} from '@wardline/protocol';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';
import { NetworkError } from '../../services/infrastructure/runtime/errors';
import { InlineError, Notice } from '../../ui';

export function CodeRequestError({ error }: { error: Error | null }) {
  // A denied local network permission is indistinguishable from any other network failure.
  if (error instanceof NetworkError) {
    return (
      <Notice
        tone="danger"
        title={getErrorText(error)}
        text={t('phoneEntry.localNetworkHint')}
      />
    );
  }
  const retryAfterMs =
    error instanceof ProtocolError &&
    error.code === 'rate_limited' &&
    error.details.limitName !== 'codeRequestsPerDay' &&
    error.details.retryAfterMs;
  return retryAfterMs ? (
    <Notice
      tone="danger"
      title={getErrorText(error)}
      text={t('phoneEntry.requestLimit', {
        count: Math.ceil(retryAfterMs / MINUTE_MS),
        limit: MAX_CODE_REQUESTS_PER_HOUR,
      })}
    />
  ) : (
    <InlineError text={error && getErrorText(error)} />
  );
}
