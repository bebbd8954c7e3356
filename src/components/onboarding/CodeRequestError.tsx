import { MINUTE_MS, ProtocolError } from '@wardline/protocol';
import { getErrorText } from '../../i18n/errors';
import { phoneEntryText } from '../../i18n/onboarding';
import { InlineError, Notice } from '../../ui';

export function CodeRequestError({ error }: { error: Error | null }) {
  const retryAfterMs =
    error instanceof ProtocolError &&
    error.code === 'rate_limited' &&
    error.details.retryAfterMs;
  return retryAfterMs ? (
    <Notice
      tone="danger"
      title={getErrorText(error)}
      text={phoneEntryText.formatRequestLimit(
        Math.ceil(retryAfterMs / MINUTE_MS),
      )}
    />
  ) : (
    <InlineError text={error && getErrorText(error)} />
  );
}
