import {
  decodeUtf8,
  encodeUtf8,
  type Language,
  LANGUAGES,
} from '@wardline/protocol';
import { createDateFormatter } from '../../src/i18n/dateFormat';
import { createLocalCalendar } from '../../src/services/infrastructure/time/localCalendar';
import { assertEqual } from './assertions';
import type { Contract } from './contract';

/** The JavaScript built-ins that Wardline needs and that an engine can be built without. */
export const runtimeContract: Contract = [
  {
    title: 'encodes and decodes UTF-8',
    run() {
      const text = 'é م 漢 🩺';
      assertEqual(encodeUtf8(text).length, 14, 'byte length');
      assertEqual(decodeUtf8(encodeUtf8(`#${text}`).subarray(1)), text);
    },
  },
  {
    title: 'normalises text and matches Unicode properties',
    run() {
      assertEqual(
        'Zoë ＡＢ'.normalize('NFKD').replace(/\p{M}/gu, ''),
        'Zoe AB',
      );
    },
  },
  {
    title: 'formats dates and numbers, and sorts text, by locale',
    run() {
      const formatDate = (options: Intl.DateTimeFormatOptions) =>
        new Intl.DateTimeFormat('en-GB', {
          ...options,
          timeZone: 'UTC',
        }).format(Date.UTC(2026, 2, 4));
      assertEqual(formatDate({ month: 'long', day: 'numeric' }), '4 March');
      assertEqual(formatDate({ dateStyle: 'long' }), '4 March 2026');
      assertEqual(new Intl.NumberFormat('de-DE').format(4000), '4.000');
      assertEqual(['z', 'é', 'A'].sort(new Intl.Collator('en').compare), [
        'A',
        'é',
        'z',
      ]);
    },
  },
  {
    title: 'selects plural forms',
    run() {
      const expectedForms: Record<Language, string[]> = {
        en: ['other', 'one', 'other', 'other'],
        de: ['other', 'one', 'other', 'other'],
        fr: ['one', 'one', 'other', 'many'],
        es: ['other', 'one', 'other', 'many'],
      };
      for (const language of LANGUAGES) {
        const rules = new Intl.PluralRules(language);
        assertEqual(rules.resolvedOptions().locale, language);
        assertEqual(
          [0, 1, 2, 1_000_000].map(count => rules.select(count)),
          expectedForms[language],
        );
      }
    },
  },
  {
    title: 'applies a given time zone and hour cycle',
    run() {
      const calendar = createLocalCalendar('Asia/Tokyo');
      const timeMs = Date.UTC(2026, 2, 4, 15, 5);
      const formatTime = (is24HourClock: boolean) =>
        createDateFormatter({ locale: 'en-US', is24HourClock, calendar })
          .formatTime(timeMs)
          .replace(/\s/, ' ');
      assertEqual([formatTime(true), formatTime(false)], ['00:05', '12:05 AM']);
      assertEqual(calendar.getNextHourMs(timeMs, 20), Date.UTC(2026, 2, 5, 11));
    },
  },
];
