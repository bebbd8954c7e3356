import { useEffect, useEffectEvent, useRef } from 'react';
import { senderAlertText } from '../../i18n/urgency';
import { getMessageKey } from '../../services/timeline/timelineStore';
import type { TimelineRef } from '../../services/timeline/types';
import type { SenderAlert } from '../../services/urgency/senderAlerts';
import { showToast, useHaptics } from '../../ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLiveQuery } from '../../hooks/useLiveQuery';

interface SenderAlertToastsProps {
  /** Whether the current screen shows the banners of that chat. */
  readonly hasBannerOnScreen: (conversationId: string) => boolean;
  readonly onOpen: (timeline: TimelineRef) => void;
}

const getAlertKey = ({ kind, message }: SenderAlert) =>
  `${getMessageKey(message)}/${kind}`;

/** Reports each new alert on any screen. The toast has no name or message text, so it also suits the lock screen. */
export function SenderAlertToasts({
  hasBannerOnScreen,
  onOpen,
}: SenderAlertToastsProps) {
  const haptics = useHaptics();
  const isLocked = useAppSelector(state => state.lock.isLocked);
  const isCovered = useAppSelector(state => state.lock.isCovered);
  const alerts = useLiveQuery(({ urgency }) => urgency.listSenderAlerts(), []);
  const reportedKeys = useRef(new Set<string>());

  const reportAlert = useEffectEvent(
    ({ kind, message: { conversationId, caseId } }: SenderAlert) => {
      haptics.triggerFeedback('error');
      if (isLocked || !hasBannerOnScreen(conversationId)) {
        showToast({
          ...senderAlertText[kind],
          tone: 'error',
          onPress: () => onOpen({ conversationId, caseId }),
        });
      }
    },
  );

  // In the background a toast would expire unseen.
  useEffect(() => {
    if (!isCovered) {
      const newAlert = alerts.find(
        alert => !reportedKeys.current.has(getAlertKey(alert)),
      );
      reportedKeys.current = new Set(alerts.map(getAlertKey));
      if (newAlert) {
        reportAlert(newAlert);
      }
    }
  }, [alerts, isCovered]);

  return null;
}
