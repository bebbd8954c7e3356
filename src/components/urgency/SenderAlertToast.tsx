import { useEffect, useRef, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { getLatestRevision } from '../../services/messaging/model/messageContent';
import { getMessageKey } from '../../services/messaging/model/refs';
import type { TimelineRef } from '../../services/messaging/model/types';
import { useHaptics } from '../../ui';
import { ToastPill } from '../../ui/ToastPill';

interface SenderAlertToastProps {
  readonly onOpen: (timeline: TimelineRef) => void;
}

/**
 * Stays on any screen until the alert's own banner has been shown.
 * It has no name or message text, so it also suits the lock screen.
 */
export function SenderAlertToast({ onOpen }: SenderAlertToastProps) {
  const haptics = useHaptics();
  const isLocked = useAppSelector(state => state.lock.isLocked);
  const isCovered = useAppSelector(state => state.lock.isCovered);
  const alerts = useLiveQuery(
    ({ urgency, notifications }) =>
      (isCovered ? [] : urgency.listSenderAlerts()).map(
        ({ kind, message }) => ({
          kind,
          key: `${getMessageKey(message)}/${getLatestRevision(message)}/${kind}`,
          timeline: {
            conversationId: message.conversationId,
            caseId: message.caseId,
          },
          hasBanner:
            !isLocked && notifications.hasUrgentBanners(message.conversationId),
        }),
      ),
    [isCovered, isLocked],
  );

  const [seenKeys, setSeenKeys] = useState<readonly string[]>([]);
  const unseenAlerts = alerts.filter(({ key }) => !seenKeys.includes(key));
  const newlySeenAlerts = unseenAlerts.filter(({ hasBanner }) => hasBanner);
  if (newlySeenAlerts.length > 0) {
    setSeenKeys([...seenKeys, ...newlySeenAlerts.map(({ key }) => key)]);
  }

  const vibratedKeys = useRef(new Set<string>());
  useEffect(() => {
    if (alerts.some(({ key }) => !vibratedKeys.current.has(key))) {
      alerts.forEach(({ key }) => vibratedKeys.current.add(key));
      haptics.triggerFeedback('error');
    }
  }, [alerts, haptics]);

  const alert = unseenAlerts.find(({ hasBanner }) => !hasBanner);
  return alert ? (
    <ToastPill
      {...t(`urgency.senderAlerts.${alert.kind}`, { returnObjects: true })}
      tone="error"
      onPress={() => onOpen(alert.timeline)}
    />
  ) : null;
}
