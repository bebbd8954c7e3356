import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { BiometryKind } from '../../platform';
import type { IconComponent } from '../../ui';

export const biometryIcons: Record<BiometryKind, IconComponent> = {
  face: ScanFace,
  fingerprint: Fingerprint,
};
