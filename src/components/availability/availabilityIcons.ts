import type { AvailabilityStatus } from '@wardline/protocol';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Moon from 'lucide-react-native/icons/moon';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { RowProps } from '../../ui';

export const AVAILABILITY_ICONS = {
  available: { icon: CircleCheck, iconColor: 'green' },
  busy: { icon: CircleMinus, iconColor: 'amber' },
  on_call: { icon: PhoneCall, iconColor: 'blue' },
  off_duty: { icon: Moon, iconColor: 'indigo' },
} as const satisfies Record<AvailabilityStatus, Partial<RowProps>>;
