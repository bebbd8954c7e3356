import { t } from '../i18n';
import type { NameDetail } from '../services/account/contacts/nameDetail';
import type { NameFormatter } from '../services/messaging/conversations/names';

function formatNameDetail(detail: NameDetail): string {
  switch (detail.kind) {
    case 'profession':
      return detail.value === 'other'
        ? t('names.otherProfession')
        : t(`names.professions.${detail.value}`);
    case 'specialisation':
    case 'organisation':
      return detail.value;
    case 'accountCode':
      return t('names.accountCodeValue', { code: detail.value });
    case 'formerAccount':
      return t('names.formerAccount');
  }
}

export const nameFormatter: NameFormatter = {
  formatPersonName: (fullName = t('names.unknownPerson'), detail) =>
    detail ? `${fullName} (${formatNameDetail(detail)})` : fullName,

  /** A conversation whose chain failed before it named a peer or a title is an "Unverified chat". */
  formatConversationTitle: ({ kind, title, fault }) =>
    kind === 'notes'
      ? t('names.notes')
      : (title?.text ??
        (fault ? t('names.unverifiedChat') : t('names.untitledGroup'))),
};
