import { readFileSync } from 'node:fs';
import { findNativeTextViolations } from '../../scripts/languages/findNativeTextViolations';
import { findSmsViolations } from '../../scripts/languages/findSmsViolations';
import { findTextViolations } from '../../scripts/languages/findTextViolations';
import { resources } from '../../src/i18n/resources';

test.each([
  ['case', undefined, 'missing key'],
  ['unknown', 'Cas', 'extra key'],
  ['replyCount_many', undefined, 'missing key'],
  ['replyCount_few', '{{count}} réponses', 'extra key'],
  ['threadName', 'Cas', 'missing placeholder {{title}}'],
  ['case', 'Cas {{title}}', 'extra placeholder {{title}}'],
  ['resolvedBy', 'Par {{name}}', 'missing placeholder {{name, isolate}}'],
  [
    'patient',
    '{{reference, number}}',
    'extra placeholder {{reference, number}}',
  ],
  ['threadName', 'Cas {title}', 'malformed placeholder or nesting'],
])('French cases.%s=%j is reported as %s', (key, text, expectedFault) => {
  expect(
    findTextViolations('cases', language => ({
      ...resources[language].translation.cases,
      ...(language === 'fr' && { [key]: text ?? {} }),
    })),
  ).toContain(`${expectedFault}: source=cases language=fr key=${key}`);
});

test.each([
  [
    'values-de/strings.xml',
    'wake_channel_name',
    'missing key: source=strings.xml language=de key=wake_channel_name',
  ],
  [
    'es.lproj/InfoPlist.strings',
    'NSCamera',
    'missing key: source=InfoPlist.strings language=es key=NSCameraUsageDescription',
  ],
  [
    'Info.plist',
    'case photos',
    'en.lproj/InfoPlist.strings differs from Info.plist: key=NSCameraUsageDescription',
  ],
  [
    'locales_config.xml',
    '"fr"',
    'language is not registered: language=fr platform=android',
  ],
  [
    'project.pbxproj',
    'de.lproj',
    'language is not registered: language=de platform=ios',
  ],
])(
  '%s without %s is reported',
  (changedPath, removedText, expectedViolation) => {
    expect(
      findNativeTextViolations(path =>
        readFileSync(path, 'utf8').replace(
          path.endsWith(changedPath) ? removedText : '',
          '',
        ),
      ),
    ).toContain(expectedViolation);
  },
);

test.each(['Su código', 'a'.repeat(161)])('the SMS %j is reported', text => {
  expect(findSmsViolations('es', { code: text })).toHaveLength(1);
});
