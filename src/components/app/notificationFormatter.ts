import { mergeRegistry } from '../../bootstrap/registries/mergeRegistry';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { t } from '../../i18n';
import type { NotificationFormatter } from '../../services/features/notifications/notificationContent';
import { describeNotification } from '../notifications/describeNotification';
import type { PayloadTexts } from '../payloads/payloadText';
import * as payloadTexts from './payloadTexts';

const PAYLOAD_TEXTS: PayloadTexts = mergeRegistry(payloadTexts);

export function createNotificationFormatter(
  getSession: () => ScreenSession,
): NotificationFormatter {
  return {
    getChannelNames: () => t('notifications.channels', { returnObjects: true }),
    describeReminder: () => ({
      title: t('common.appName'),
      body: t('notifications.reminder'),
      silenceLabel: t('notifications.silence'),
    }),
    describeContent: content =>
      describeNotification(content, getSession(), PAYLOAD_TEXTS),
  };
}
