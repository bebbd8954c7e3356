import { ProtocolError } from '@wardline/protocol';
import { NetworkError } from '../services/infrastructure/runtime/errors';
import { t } from './index';

/** Never returns an error's own message, which is written for developers. */
export function getErrorText(error: unknown): string {
  if (error instanceof ProtocolError) {
    return t(`errors.codes.${error.code}`);
  }
  return error instanceof NetworkError
    ? t(`errors.network.${error.reason}`)
    : t('errors.unexpected');
}
