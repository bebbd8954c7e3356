import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputInstance,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { t } from '../i18n';
import { createThemedStyles, MAX_FONT_SCALE, useTheme } from '../theme';
import { AppText } from './AppText';
import type { IconComponent } from './iconComponent';
import { InlineError } from './InlineError';
import { useFieldFrameStyle } from './useFieldFrameStyle';
import { useInputColorProps } from './useInputColorProps';
import { useRecordActivity } from './userActivity';

/** `maxLength` is omitted because it truncates pasted text silently. */
export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'maxLength'
> {
  label: string;
  value: string;
  icon?: IconComponent;
  error?: string | null;
  /** Shown under the field while there is no error. */
  hint?: string;
  /** Shows a counter of code points. Longer text is kept and marked; the caller rejects it. */
  characterLimit?: number;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  icon: Icon,
  error,
  hint,
  characterLimit,
  trailing,
  style,
  inputStyle,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const colorProps = useInputColorProps();
  const recordActivity = useRecordActivity();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = Array.from(inputProps.value).length;
  const isOverLimit = characterCount > (characterLimit ?? Infinity);
  const isInvalid = Boolean(error) || isOverLimit;
  const frameStyle = useFieldFrameStyle(isFocused, isInvalid);

  return (
    <View style={[styles.container, style]}>
      <View style={styles.labelLine}>
        <AppText
          aria-hidden
          variant="sectionLabel"
          tone="secondary"
          style={styles.label}
        >
          {label}
        </AppText>
        {characterLimit !== undefined && (
          <AppText
            variant="caption"
            tone={isOverLimit ? 'danger' : 'secondary'}
            hasTabularNumerals
          >
            {t('common.characterCount', {
              characterCount,
              limit: characterLimit,
            })}
          </AppText>
        )}
      </View>
      <View style={[styles.frame, frameStyle]}>
        {Icon && (
          <View style={inputProps.multiline && styles.multilineIcon}>
            <Icon
              size={20}
              color={isFocused ? colors.accent : colors.textSecondary}
            />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...colorProps}
          onChange={recordActivity}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            inputStyle,
          ]}
        />
        {trailing}
      </View>
      <InlineError text={error} />
      {hint && !error ? (
        <AppText variant="subtitle" tone="secondary" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radii, sizes, spacing, typography }) => ({
    container: { gap: 6 },
    labelLine: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: spacing.sm,
      paddingHorizontal: spacing.xs,
    },
    label: { flex: 1 },
    frame: {
      minHeight: sizes.textField,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: 14,
      borderRadius: radii.field,
    },
    // The frame's border is the focus indicator.
    input: {
      ...typography.input,
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      paddingHorizontal: 0,
      paddingVertical: 0,
      color: colors.textPrimary,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multilineInput: {
      minHeight: 112,
      maxHeight: 200,
      paddingVertical: 14,
      lineHeight: 22,
      textAlignVertical: 'top',
    },
    multilineIcon: { alignSelf: 'flex-start', paddingTop: 15 },
    hint: { paddingHorizontal: spacing.xs },
  }),
);
