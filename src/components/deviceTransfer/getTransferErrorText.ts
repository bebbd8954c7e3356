import { t } from '../../i18n';
import { formatFileSize } from '../../i18n/formatFileSize';
import { getErrorText } from '../../i18n/getErrorText';
import { TransferError } from '../../services/features/deviceTransfer/transferError';

export function getTransferErrorText(error: unknown): string {
  return error instanceof TransferError
    ? t(`transfer.entryErrors.${error.reason}`, {
        size: formatFileSize(error.missingByteCount),
      })
    : getErrorText(error);
}
