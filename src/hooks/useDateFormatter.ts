import { getTextLanguage } from '../i18n';
import { createDateFormatter, type DateFormatter } from '../i18n/dateFormat';
import type { LocalTime } from '../services/infrastructure/time/trackLocalTime';
import { useLocalTime } from './useLocalTime';

/** Building an `Intl.DateTimeFormat` is slow, so all rows share one formatter. */
const formatters = new WeakMap<LocalTime, DateFormatter>();

export function useDateFormatter(): DateFormatter {
  const localTime = useLocalTime();
  let formatter = formatters.get(localTime);
  if (!formatter || formatter.language !== getTextLanguage()) {
    formatter = createDateFormatter(localTime);
    formatters.set(localTime, formatter);
  }
  return formatter;
}
