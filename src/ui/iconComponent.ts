import type { LucideIcon } from 'lucide-react-native';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = LucideIcon;
