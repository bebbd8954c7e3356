import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { createThemedStyles, useTheme, type TileColor } from '../theme';
import { AppText } from './AppText';
import { useIsTextLarge } from './CompactTextScope';
import { useHaptics } from './HapticsProvider';
import type { IconComponent } from './iconComponent';
import { IconTile } from './IconTile';
import { Pressable } from './Pressable';
import { SelectionMark } from './SelectionMark';
import { SwitchMark } from './SwitchMark';

export interface RowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconComponent;
  iconColor?: TileColor;
  /** Makes the whole row that control; `onPress` changes `isChecked`. */
  control?: 'switch' | 'radio' | 'checkbox';
  isChecked?: boolean;
  /** Defaults to true for a pressable row that has no control and is not destructive. */
  hasChevron?: boolean;
  /** Must not be interactive if the row has `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function Row({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  control,
  isChecked = false,
  trailing,
  isDestructive = false,
  isDisabled = false,
  isLoading = false,
  onPress,
  hasChevron = onPress !== undefined && !control && !isDestructive,
  testID,
}: RowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const haptics = useHaptics();
  const isTextLarge = useIsTextLarge();
  const tileIcon = isTextLarge ? undefined : icon;
  const isStacked = isTextLarge && (control === 'switch' || !!trailing);
  const rowStyle = [styles.row, isStacked && styles.stackedRow];

  const content = (
    <>
      <View style={[styles.separator, tileIcon && styles.separatorAfterTile]} />
      {tileIcon && (
        <IconTile
          icon={tileIcon}
          color={iconColor ?? (isDestructive ? 'red' : 'grey')}
        />
      )}
      <View style={isStacked ? styles.stackedText : styles.text}>
        <View style={styles.titleLine}>
          <AppText
            variant="rowTitle"
            tone={isDestructive ? 'danger' : 'primary'}
            style={styles.shrinkable}
          >
            {title}
          </AppText>
          {value ? (
            <AppText
              variant="secondary"
              tone="secondary"
              style={styles.shrinkable}
            >
              {value}
            </AppText>
          ) : null}
        </View>
        {subtitle ? (
          <AppText variant="subtitle" tone="secondary" align="left">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {isLoading && <ActivityIndicator aria-hidden color={colors.iconMuted} />}
      {control === 'switch' && <SwitchMark isChecked={isChecked} />}
      {control && control !== 'switch' && (
        <SelectionMark kind={control} isChecked={isChecked} />
      )}
      {hasChevron && !isLoading && !isStacked && (
        <ChevronRight size={18} color={colors.iconMuted} />
      )}
    </>
  );

  if (!onPress) {
    return (
      <View style={rowStyle} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={control ?? 'button'}
      aria-checked={control ? isChecked : undefined}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => {
        if (control) {
          haptics.triggerFeedback('selection');
        }
        onPress();
      }}
      style={({ pressed }) => [
        rowStyle,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      testID={testID}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  row: {
    minHeight: sizes.settingsRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.controlFill },
  disabled: { opacity: 0.45 },
  separator: {
    position: 'absolute',
    top: 0,
    start: 14,
    end: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.separator,
  },
  separatorAfterTile: { start: 58 },
  text: { flex: 1, gap: 1 },
  stackedRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  stackedText: { width: '100%', gap: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinkable: { flexShrink: 1 },
}));
