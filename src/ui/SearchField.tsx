import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputInstance,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { t } from '../i18n';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { useControlColor } from './surface';
import { useInputColorProps } from './useInputColorProps';
import { useRecordActivity } from './userActivity';

export interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Read by screen readers. Defaults to the placeholder. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInputInstance>;
}

export function SearchField({
  label,
  placeholder = label ?? t('common.search'),
  style,
  ...inputProps
}: SearchFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const backgroundColor = useControlColor();
  const colorProps = useInputColorProps();
  const recordActivity = useRecordActivity();
  return (
    <View style={style}>
      <View style={styles.field}>
        <View style={[styles.background, { backgroundColor }]}>
          <Search size={18} color={colors.textSecondary} />
        </View>
        <TextInput
          role="searchbox"
          aria-label={label ?? placeholder}
          placeholder={placeholder}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          {...colorProps}
          onChange={recordActivity}
          {...inputProps}
          style={styles.input}
        />
        {inputProps.value !== '' && (
          <IconButton
            icon={CircleX}
            iconSize={18}
            color={colors.textSecondary}
            label={t('common.clearSearch')}
            onPress={() => inputProps.onChangeText('')}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radii, sizes, spacing, typography }) => ({
    field: { flexDirection: 'row', alignItems: 'center' },
    // The visible field is 40 high inside the 44 touch target.
    background: {
      position: 'absolute',
      top: 2,
      bottom: 2,
      left: 0,
      right: 0,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      borderRadius: radii.search,
    },
    input: {
      position: 'relative',
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      paddingVertical: 0,
      paddingStart: 38,
      paddingEnd: spacing.xs,
      fontSize: typography.body.fontSize,
      color: colors.textPrimary,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  }),
);
