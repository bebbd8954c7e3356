import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { Avatar, type AvatarProps } from './Avatar';
import { CompactTextScope, useIsTextLarge } from './CompactTextScope';
import { Pressable } from './Pressable';
import { SelectionMark } from './SelectionMark';

export interface PersonRowProps {
  id: string;
  name: string;
  /** Never truncated, because its last part, the organisation, tells colleagues apart. */
  subtitle?: string;
  /** Non-interactive content below the subtitle. */
  detail?: ReactNode;
  avatarKind?: AvatarProps['kind'];
  avatarSize?: number;
  /** Non-interactive content inside the pressable area, such as a StatusPill. */
  trailing?: ReactNode;
  /** A button beside the pressable area. */
  action?: ReactNode;
  /** When defined, the row is a checkbox. */
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function PersonRow({
  id,
  name,
  subtitle,
  detail,
  avatarKind,
  avatarSize,
  trailing,
  action,
  isChecked,
  isDisabled = false,
  onPress,
  testID,
}: PersonRowProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      {!isTextLarge && (
        <Avatar id={id} name={name} kind={avatarKind} size={avatarSize} />
      )}
      <View style={styles.text}>
        <AppText variant="rowTitle" weight="600" align="left" numberOfLines={2}>
          {name}
        </AppText>
        {subtitle ? (
          <AppText variant="subtitle" tone="secondary" align="left">
            {subtitle}
          </AppText>
        ) : null}
        {detail}
        {isTextLarge && <View style={styles.trailingLine}>{trailing}</View>}
      </View>
      {!isTextLarge && trailing}
      {isChecked !== undefined && <SelectionMark isChecked={isChecked} />}
    </>
  );

  return (
    <View style={styles.container} testID={testID}>
      {onPress ? (
        <Pressable
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-checked={isChecked}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={({ pressed }) => [
            styles.person,
            pressed && styles.pressed,
            isDisabled && styles.disabled,
          ]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.person}>{content}</View>
      )}
      {action ? (
        <View style={styles.action}>
          <CompactTextScope>{action}</CompactTextScope>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  person: {
    flex: 1,
    minHeight: sizes.personRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.listMargin,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.controlFill },
  disabled: { opacity: 0.45 },
  text: { flex: 1, gap: 1 },
  trailingLine: { alignItems: 'flex-start' },
  action: { paddingEnd: spacing.listMargin },
}));
