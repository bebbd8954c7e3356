export {
  ActionSheet,
  type ActionSheetProps,
  type SheetAction,
} from './ActionSheet';
export { AppText, type AppTextProps, type TextTone } from './AppText';
export { Avatar } from './Avatar';
export { BeneathLockContext } from './beneathLockContext';
export { Button, type ButtonProps } from './Button';
export { Card } from './Card';
export { Checkbox } from './Checkbox';
export { Chip } from './Chip';
export { ChipRow } from './ChipRow';
export { CodeInput } from './CodeInput';
export { CompactTextScope } from './CompactTextScope';
export {
  useConfirmation,
  type RequestConfirmation,
} from './ConfirmationProvider';
export type { ConfirmationOptions } from './ConfirmationSheet';
export { CountBadge } from './CountBadge';
export { EmptyState } from './EmptyState';
export { ErrorState } from './ErrorState';
export { FormPage } from './FormPage';
export { HapticsProvider, useHaptics } from './HapticsProvider';
export { IconButton } from './IconButton';
export { IconCircle } from './IconCircle';
export type { IconComponent } from './iconComponent';
export { IconTile } from './IconTile';
export { InertView } from './InertView';
export { InlineError } from './InlineError';
export { LabelledMark } from './LabelledMark';
export { LoadingState } from './LoadingState';
export { Logo } from './Logo';
export { Notice } from './Notice';
export { Overlay } from './Overlay';
export { OverlayProvider } from './OverlayProvider';
export { PersonRow, type PersonRowProps } from './PersonRow';
export { PinDots, type PinStatus } from './PinDots';
export { PinKeypad } from './PinKeypad';
export { PressableScale } from './PressableScale';
export { ProgressRing } from './ProgressRing';
export { Row, type RowProps } from './Row';
export { Screen } from './Screen';
export { SearchField } from './SearchField';
export { SectionLabel } from './SectionLabel';
export { SelectionMark } from './SelectionMark';
export { Sheet, type SheetProps } from './Sheet';
export {
  hideToasts,
  showToast,
  type ToastOptions,
  type ToastTone,
} from './showToast';
export { Spinner } from './Spinner';
export { StackHeader } from './StackHeader';
export { StatusPill } from './StatusPill';
export { StepIndicator } from './StepIndicator';
export { useControlColor } from './surface';
export { TabHeader } from './TabHeader';
export { TextField, type TextFieldProps } from './TextField';
export { useAndroidBack } from './useAndroidBack';
export { useAnnouncement } from './useAnnouncement';
export { useInputColorProps } from './useInputColorProps';
export { useTabBarInset, useTabBarOffset } from './useTabBarInset';
