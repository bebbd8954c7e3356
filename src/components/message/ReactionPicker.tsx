import { REACTION_EMOJIS } from '@wardline/protocol';
import { Text, View } from 'react-native';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  getReaction,
  toggleReaction,
} from '../../services/features/reactions/reactions';
import type { MessageEntry } from '../../services/messaging/model/types';
import { createThemedStyles, pressScales, sizes, spacing } from '../../theme';
import { PressableScale, useHaptics } from '../../ui';

export const REACTION_PICKER_HEIGHT = sizes.touchTarget + 2 * spacing.xs;
export const REACTION_PICKER_WIDTH =
  REACTION_EMOJIS.length * sizes.touchTarget + 2 * spacing.xs;

interface ReactionPickerProps {
  message: MessageEntry;
  onDidSelect: () => void;
}

export function ReactionPicker({ message, onDidSelect }: ReactionPickerProps) {
  const styles = useStyles();
  const session = useSession();
  const haptics = useHaptics();
  const ownEmoji = getReaction(message, session.userId);
  return (
    <View role="group" aria-label={t('reactions.react')} style={styles.picker}>
      {REACTION_EMOJIS.map(emoji => (
        <PressableScale
          key={emoji}
          role="checkbox"
          aria-label={t(`reactions.names.${emoji}`)}
          aria-checked={emoji === ownEmoji}
          pressedScale={pressScales.composerIcon}
          onPress={() => {
            haptics.triggerFeedback('selection');
            onDidSelect();
            saveOrShowError(() => toggleReaction(session, message, emoji));
          }}
          style={[styles.option, emoji === ownEmoji && styles.selected]}
        >
          <Text allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  picker: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.backgroundElevated,
    boxShadow: shadows.toast,
  },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.accentRing },
  emoji: { fontSize: 24, color: colors.textPrimary },
}));
