import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { t } from '../../i18n';
import { springs, useTheme } from '../../theme';
import { AttachmentSheet, type AttachmentTile, IconButton } from '../../ui';

/** Memoised, because the composer renders on every keystroke. */
const PlusButton = memo(function PlusButton({
  isOpen,
  onOpenChange,
}: {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}) {
  const { colors } = useTheme();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: withSpring(isOpen ? '45deg' : '0deg', springs.dialog) },
    ],
  }));
  return (
    <Animated.View style={rotationStyle}>
      <IconButton
        icon={Plus}
        iconSize={27}
        color={colors.accent}
        label={t('attachments.attach')}
        onPress={() => onOpenChange(true)}
      />
    </Animated.View>
  );
});

export function AttachButton({ tiles }: { tiles: readonly AttachmentTile[] }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PlusButton isOpen={isOpen} onOpenChange={setIsOpen} />
      <AttachmentSheet
        isOpen={isOpen}
        tiles={tiles}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
