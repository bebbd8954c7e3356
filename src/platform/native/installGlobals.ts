// An entry point imports this module first, so that the globals exist before any other module loads.
import { install, Subtle } from 'react-native-quick-crypto';

// Defines `crypto`, which hpke and uuid read.
install();

// hpke also reads `SubtleCrypto`, which `install` leaves undefined.
Object.assign(globalThis, { SubtleCrypto: Subtle });
