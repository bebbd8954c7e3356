import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef } from 'react';
import { useSession } from './useServices';
import { t } from '../i18n';
import { listPossibleIdentifiers } from '../services/features/cases/possibleIdentifiers';
import { useConfirmation } from '../ui';

/**
 * The returned function resolves to true once the author has confirmed that `texts` identify no patient. A call
 * during an open review resolves to false, so that a double press sends once.
 */
export function useIdentifierReview() {
  const { names } = useSession();
  const requestConfirmation = useConfirmation();
  const isOpenRef = useRef(false);
  return async (
    conversationId: string,
    texts: readonly string[],
    { hasReference = false } = {},
  ): Promise<boolean> => {
    if (isOpenRef.current) {
      return false;
    }
    const findings = listPossibleIdentifiers(texts.join('\n'))
      .map(finding => t('identifierReview.finding', { finding }))
      .join(t('lists.separator'));
    const warning = [
      hasReference && t('secondOpinion.referenceWarning'),
      findings && t('identifierReview.findings', { findings }),
    ]
      .filter(Boolean)
      .join('\n');
    isOpenRef.current = true;
    const isConfirmed = await requestConfirmation({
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
    isOpenRef.current = false;
    return isConfirmed;
  };
}

/** The returned function calls `sendText` synchronously, unless `text` is for a community and has a possible identifier. */
export function useTextReview(conversationId: string) {
  const { conversations } = useSession();
  const reviewIdentifiers = useIdentifierReview();
  return async (text: string, sendText: () => void): Promise<void> => {
    if (
      !conversations.isCommunity(conversationId) ||
      listPossibleIdentifiers(text).length === 0 ||
      (await reviewIdentifiers(conversationId, [text]))
    ) {
      sendText();
    }
  };
}
