import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import type { HandoverBatch } from '../../services/features/handovers/handoverIndex';
import { NoticeCard } from '../tasks/NoticeCard';
import { describeItems } from './describeItems';

function describeBatch(
  { userId, handovers, names, outbox }: ScreenSession,
  batch: HandoverBatch,
) {
  const [{ senderId, content }] = batch;
  const items = describeItems(...batch.map(part => part.content));
  if (batch.every(part => part.content.closure)) {
    return {
      title: t('handovers.unsentClosure'),
      text: items,
      isWarning: true,
    };
  }
  if (senderId !== userId) {
    const name = names.getPersonName(senderId);
    return {
      title: t('handovers.incoming', { name }),
      text: items,
      isWarning: false,
    };
  }
  const name = names.getPersonName(content.recipientId);
  const warning = batch.map(handovers.findWarning).find(Boolean);
  const pendingTitle = batch.some(outbox.getItem)
    ? t('handovers.unsentHandover')
    : t('handovers.outgoing', { name });
  return {
    title: warning
      ? t(`handovers.warnings.${warning}`, { name })
      : pendingTitle,
    text: t('handovers.stillYours', { items }),
    isWarning: !!warning,
  };
}

/** One card for each pending handover from or to the user. */
export function PendingHandovers() {
  const navigation = useMainNavigation();
  const cards = useLiveQuery(
    session =>
      session.handovers.listPendingBatches().map(batch => {
        const [{ conversationId, messageId }] = batch;
        return {
          ...describeBatch(session, batch),
          handoverRef: { conversationId, messageId },
        };
      }),
    [],
  );
  return cards.map(({ handoverRef, isWarning, ...texts }) => (
    <NoticeCard
      key={handoverRef.messageId}
      {...texts}
      tone={isWarning ? 'warning' : 'accent'}
      icon={isWarning ? TriangleAlert : ArrowRightLeft}
      onPress={() => navigation.push('Handover', handoverRef)}
    />
  ));
}
