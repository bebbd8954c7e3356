// An entry point imports this module first, so that the globals exist before any other module loads.
import { install, Subtle } from 'react-native-quick-crypto';
// Hermes has no `Intl.PluralRules`, which i18next reads. Each language needs its locale data.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';

// Defines `crypto`, which hpke and uuid read.
install();

// hpke also reads `SubtleCrypto`, which `install` leaves undefined.
Object.assign(globalThis, { SubtleCrypto: Subtle });
