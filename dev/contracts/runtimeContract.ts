import { decodeUtf8, encodeUtf8 } from '@wardline/protocol';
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
      const dateFormat = new Intl.DateTimeFormat('en-GB', {
        month: 'long',
        day: 'numeric',
        timeZone: 'UTC',
      });
      assertEqual(dateFormat.format(Date.UTC(2026, 2, 4)), '4 March');
      const formatStyle = (style: Intl.DateTimeFormatOptions) =>
        new Intl.DateTimeFormat('en-GB', { ...style, timeZone: 'UTC' }).format(
          Date.UTC(2026, 2, 4, 14, 5),
        );
      assertEqual(formatStyle({ timeStyle: 'short' }), '14:05');
      assertEqual(formatStyle({ dateStyle: 'long' }), '4 March 2026');
      assertEqual(new Intl.NumberFormat('de-DE').format(4000), '4.000');
      assertEqual(['z', 'é', 'A'].sort(new Intl.Collator('en').compare), [
        'A',
        'é',
        'z',
      ]);
    },
  },
];
