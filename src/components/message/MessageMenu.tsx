import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { createThemedStyles, durationsMs, spacing, springs } from '../../theme';
import { CompactTextScope, InertView, Overlay, Pressable } from '../../ui';
import { MenuCard } from './MenuCard';
import { MessageBubble } from './MessageBubble';
import type { MenuTarget, MessageHandlers } from './messageHandlers';
import {
  REACTION_PICKER_HEIGHT,
  REACTION_PICKER_WIDTH,
  ReactionPicker,
} from './ReactionPicker';
import { useMenuActions } from './useMenuActions';

const CARD_GAP = 6;
const MIN_BOTTOM_MARGIN = 34;

interface MessageMenuProps {
  target: MenuTarget;
  handlers: MessageHandlers;
  /** Called after the exit animation. The caller then unmounts the menu. */
  onDidClose: () => void;
}

/** Redraws the bubble over a scrim, between the reactions and its actions. They move as far as needed to fit on screen. */
export function MessageMenu({
  target: { row, frame },
  handlers,
  onDidClose,
}: MessageMenuProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  // The message can be corrected, deleted or expire while its menu is open.
  const currentMessage = useLiveQuery(
    ({ timelineReader }) => timelineReader.getMessage(row.message),
    [row],
  );
  const message = currentMessage ?? row.message;
  const isOutgoing = message.senderId === useSession().userId;
  const { actions, canReact, runAction } = useMenuActions(message, handlers);
  const [cardHeight, setCardHeight] = useState(0);
  const [isDismissed, setIsDismissed] = useState(false);
  const isClosing = isDismissed || !currentMessage || actions.length === 0;
  const isMeasured = cardHeight > 0;
  const opacity = useSharedValue(0);
  const progress = useSharedValue(0);

  useEffect(() => {
    if (isClosing) {
      opacity.set(withTiming(0, { duration: durationsMs.fadeOut }));
      progress.set(withTiming(0, { duration: durationsMs.fadeOut }));
      const timer = setTimeout(onDidClose, durationsMs.fadeOut);
      return () => clearTimeout(timer);
    }
    if (isMeasured) {
      opacity.set(withTiming(1, { duration: durationsMs.fadeIn }));
      progress.set(withSpring(1, springs.dialog));
    }
    return undefined;
  }, [isClosing, isMeasured, onDidClose, opacity, progress]);

  const pickerHeight = canReact ? REACTION_PICKER_HEIGHT + CARD_GAP : 0;
  const minTop = insets.top + spacing.sm + pickerHeight;
  const maxBubbleBottom =
    window.height -
    Math.max(insets.bottom, MIN_BOTTOM_MARGIN) -
    cardHeight -
    CARD_GAP;
  const bubbleHeight = Math.max(
    0,
    Math.min(frame.height, maxBubbleBottom - minTop),
  );
  const bubbleTop = Math.max(
    minTop,
    Math.min(frame.y, maxBubbleBottom - bubbleHeight),
  );
  const top = bubbleTop - pickerHeight;
  const shift = frame.y - bubbleTop;
  const pickerOverflow = isOutgoing
    ? 0
    : Math.max(0, frame.x + REACTION_PICKER_WIDTH + spacing.sm - window.width);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const columnStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: shift * (1 - progress.get()) }],
  }));
  const cardStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: 0.8 + 0.2 * progress.get() }],
  }));

  const dismissMenu = () => setIsDismissed(true);

  return (
    <Overlay
      label={t('message.menu')}
      onClose={dismissMenu}
      isClosing={isClosing}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={dismissMenu}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        style={[
          styles.column,
          isOutgoing && styles.outgoingColumn,
          isOutgoing
            ? { top, right: window.width - frame.x - frame.width }
            : { top, left: frame.x },
          columnStyle,
        ]}
      >
        {canReact && (
          <Animated.View style={[{ marginLeft: -pickerOverflow }, cardStyle]}>
            <ReactionPicker message={message} onDidSelect={dismissMenu} />
          </Animated.View>
        )}
        <InertView
          isInert
          style={[
            styles.bubbleFrame,
            {
              maxWidth: Math.ceil(frame.width),
              maxHeight: Math.ceil(bubbleHeight),
            },
          ]}
        >
          <CompactTextScope>
            <MessageBubble row={{ ...row, message }} handlers={handlers} />
          </CompactTextScope>
        </InertView>
        <Animated.View
          onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
          style={[
            isOutgoing ? styles.outgoingCard : styles.incomingCard,
            cardStyle,
          ]}
        >
          <MenuCard
            actions={actions}
            onSelect={name => {
              dismissMenu();
              runAction(name);
            }}
          />
        </Animated.View>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  scrim: { backgroundColor: colors.menuScrim },
  column: {
    position: 'absolute',
    alignItems: 'flex-start',
    gap: CARD_GAP,
    pointerEvents: 'box-none',
  },
  outgoingColumn: { alignItems: 'flex-end' },
  bubbleFrame: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    overflow: 'hidden',
    borderRadius: radii.bubble,
    backgroundColor: colors.backgroundPrimary,
  },
  incomingCard: { transformOrigin: 'left top' },
  outgoingCard: { transformOrigin: 'right top' },
}));
