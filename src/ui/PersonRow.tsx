import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { CompactTextScope } from './CompactTextScope';
import type { IconComponent } from './iconComponent';
import { Pressable } from './Pressable';
import { SelectionMark } from './SelectionMark';

export interface PersonRowProps {
  id: string;
  name: string;
  subtitle?: string;
  /** Non-interactive content below the subtitle. */
  detail?: ReactNode;
  avatarIcon?: IconComponent;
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
  avatarIcon,
  avatarSize,
  trailing,
  action,
  isChecked,
  isDisabled = false,
  onPress,
  testID,
}: PersonRowProps) {
  const styles = useStyles();
  const content = (
    <>
      <Avatar id={id} name={name} icon={avatarIcon} size={avatarSize} />
      <View style={styles.text}>
        <AppText variant="rowTitle" weight="600" align="left" numberOfLines={2}>
          {name}
        </AppText>
        {subtitle ? (
          <AppText
            variant="subtitle"
            tone="secondary"
            align="left"
            numberOfLines={2}
          >
            {subtitle}
          </AppText>
        ) : null}
        {detail}
      </View>
      {trailing}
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
  action: { paddingEnd: spacing.listMargin },
}));
