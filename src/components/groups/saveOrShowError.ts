import { getErrorText } from '../../i18n/errors';
import { showToast } from '../../ui';

/** A write to the record store throws when the disk is full. */
export function saveOrShowError(saveChange: () => void): void {
  try {
    saveChange();
  } catch (error) {
    showToast({ tone: 'error', text: getErrorText(error) });
  }
}
