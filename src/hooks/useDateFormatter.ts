import { createDateFormatter } from '../i18n/dateFormat';
import { useServices } from './useServices';

/** Building an `Intl.DateTimeFormat` is slow, so all rows share one formatter per locale. */
const formatters = new Map<string, ReturnType<typeof createDateFormatter>>();

export function useDateFormatter() {
  const locale = useServices().platform.deviceInfo.getLocale();
  const formatter = formatters.get(locale) ?? createDateFormatter(locale);
  formatters.set(locale, formatter);
  return formatter;
}
