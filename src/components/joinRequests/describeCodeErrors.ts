import { hasErrorCode } from '@wardline/protocol';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';
import { extractInviteCode } from '../../services/account/contacts/inviteCode';
import {
  GROUP_CODE_LENGTH,
  isPartialGroupCode,
  stripCodeSeparators,
} from '../../services/features/joinRequests/groupCodeText';

/** For `text` from which no group code can be extracted. */
export function describeMalformedCode(text: string): string {
  const { length } = stripCodeSeparators(text);
  const isMessageOrLink = length > 2 * GROUP_CODE_LENGTH || text.includes('/');
  const hasInviteCode =
    extractInviteCode(text) !== null &&
    !text.includes('#') &&
    (isMessageOrLink ||
      (length < GROUP_CODE_LENGTH / 2 && !isPartialGroupCode(text)));
  if (hasInviteCode) {
    return t('groupCodes.isInviteCode');
  }
  return isMessageOrLink || length === GROUP_CODE_LENGTH
    ? t('groupCodes.notFound')
    : t('groupCodes.wrongLength', {
        expectedLength: GROUP_CODE_LENGTH,
        length,
      });
}

export function describeCodeRejection(error: Error): string {
  if (hasErrorCode(error, 'already_member')) {
    return t('groupCodes.alreadyMember');
  }
  return hasErrorCode(error, 'group_full')
    ? t('groupCodes.groupFull')
    : getErrorText(error);
}
