import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@wardline/protocol';
import { SERVER_TEXTS } from '../server/src/texts/serverTexts';
import { resources } from '../src/i18n/resources';
import { findNativeTextViolations } from './languages/findNativeTextViolations';
import { findSmsViolations } from './languages/findSmsViolations';
import { findTextViolations } from './languages/findTextViolations';

const violations = [
  ...findTextViolations(
    'src/i18n',
    language => resources[language].translation,
  ),
  ...findTextViolations('server/src/texts', language => SERVER_TEXTS[language]),
  ...LANGUAGES.flatMap(language =>
    findSmsViolations(language, SERVER_TEXTS[language].sms),
  ),
  ...findNativeTextViolations(path => readFileSync(path, 'utf8')),
];

violations.forEach(violation => console.error(violation));
process.exitCode = violations.length > 0 ? 1 : 0;
