import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { listPossibleIdentifiers } from '../../services/features/cases/possibleIdentifiers';
import { useConfirmation } from '../../ui';

/** The returned function resolves to true once the author has confirmed that `texts` identify no patient. */
export function useIdentifierReview(conversationId: string) {
  const { names } = useSession();
  const requestConfirmation = useConfirmation();
  return (
    texts: readonly string[],
    { hasReference = false } = {},
  ): Promise<boolean> => {
    const findings = listPossibleIdentifiers(texts.join('\n'))
      .map(finding => t('identifierReview.finding', { finding }))
      .join(t('lists.separator'));
    const warning = [
      hasReference && t('secondOpinion.referenceWarning'),
      findings && t('identifierReview.findings', { findings }),
    ]
      .filter(Boolean)
      .join('\n');
    return requestConfirmation({
      icon: ShieldCheck,
      title: t('identifierReview.title'),
      body: t('identifierReview.body', {
        chatTitle: names.getConversationTitle(conversationId),
      }),
      warning: warning || undefined,
      confirmLabel: t('identifierReview.confirm'),
      cancelLabel: t('identifierReview.cancel'),
      isDestructive: warning !== '',
    });
  };
}
