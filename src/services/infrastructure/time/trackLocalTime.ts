import isEqual from 'fast-deep-equal';
import type { Platform } from '../../../platform';
import type { ChangeTracker } from '../runtime/changeTracker';
import type { Scheduler } from '../runtime/scheduler';
import { createLocalCalendar, type LocalCalendar } from './localCalendar';

/** Keeps its identity until one of the device's settings changes. */
export interface LocalTime {
  readonly locale: string;
  readonly is24HourClock: boolean;
  readonly calendar: LocalCalendar;
}

/** Hermes on Android rejects a custom id such as `GMT+08:00` as an option, but uses it as its default zone. */
function omitDefaultTimeZone(timeZone: string): string | undefined {
  return timeZone === new Intl.DateTimeFormat().resolvedOptions().timeZone
    ? undefined
    : timeZone;
}

/** Returns a getter that live queries can depend on. The settings are read again at each change of app state. */
export function trackLocalTime(
  { deviceInfo, appLifecycle }: Platform,
  changeTracker: ChangeTracker,
  scheduler: Scheduler,
): () => LocalTime {
  const readSettings = () => ({
    ...deviceInfo.getTimeSettings(),
    locale: deviceInfo.getLocale(),
  });
  let settings = readSettings();
  const createLocalTime = (): LocalTime => ({
    ...settings,
    calendar: createLocalCalendar(omitDefaultTimeZone(settings.timeZone)),
  });
  const localTime = changeTracker.createSignal(createLocalTime());

  scheduler.addCleanup(
    appLifecycle.addListener(() => {
      const previousSettings = settings;
      settings = readSettings();
      if (!isEqual(settings, previousSettings)) {
        localTime.set(createLocalTime());
      }
    }),
  );
  return localTime.get;
}
