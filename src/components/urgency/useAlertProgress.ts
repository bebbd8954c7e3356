import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { t } from '../../i18n';
import type { Acknowledgement } from '../../services/features/urgency/acknowledgements';

/** Returns a function that gives "Texted 10:02 · Called 10:05 · Read 10:06", or an empty string. */
export function useAlertProgress() {
  const dateFormatter = useDateFormatter();
  const startOfTodayMs = useStartOfToday();
  const formatTime = (timeMs: number) =>
    timeMs >= startOfTodayMs
      ? dateFormatter.formatTime(timeMs)
      : dateFormatter.formatDateTime(timeMs, startOfTodayMs);

  return function describeProgress({
    page,
    isRead,
    acknowledgedAt,
  }: Acknowledgement): string {
    const steps: string[] = (['sms', 'voice'] as const).flatMap(channel => {
      const delivery = page?.[channel];
      return delivery
        ? t(`paging.progress.${channel}.${delivery.state}`, {
            time: delivery.sentAt === null ? '' : formatTime(delivery.sentAt),
          })
        : [];
    });
    if (page?.suppression && steps.length === 0) {
      steps.push(t(`paging.progress.${page.suppression}`));
    }
    if (isRead) {
      // The server notices a read up to one poll after it, which can be after the acknowledgement.
      steps.push(
        page?.readAt
          ? t('paging.progress.readAt', {
              time: formatTime(
                Math.min(page.readAt, acknowledgedAt ?? Infinity),
              ),
            })
          : t('paging.progress.read'),
      );
    }
    if (acknowledgedAt !== null) {
      steps.push(
        t('paging.progress.acknowledgedAt', {
          time: formatTime(acknowledgedAt),
        }),
      );
    }
    return steps.join(' · ');
  };
}
