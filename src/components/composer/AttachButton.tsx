import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { attachmentText } from '../../i18n/photos';
import { springs, useTheme } from '../../theme';
import { IconButton } from '../../ui';
import { AttachmentSheet, type AttachmentTile } from './AttachmentSheet';

export function AttachButton({ tiles }: { tiles: readonly AttachmentTile[] }) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: withSpring(isOpen ? '45deg' : '0deg', springs.dialog) },
    ],
  }));
  return (
    <>
      <Animated.View style={rotationStyle}>
        <IconButton
          icon={Plus}
          iconSize={27}
          color={colors.accent}
          label={attachmentText.attach}
          onPress={() => setIsOpen(true)}
        />
      </Animated.View>
      <AttachmentSheet
        isOpen={isOpen}
        tiles={tiles}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
