import { resources } from '../src/i18n/resources';
import { findTextViolations } from './languages/findTextViolations';

const violations = [
  ...findTextViolations(
    'src/i18n',
    language => resources[language].translation,
  ),
];

violations.forEach(violation => console.error(violation));
process.exitCode = violations.length > 0 ? 1 : 0;
