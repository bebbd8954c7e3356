import { useState, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
} from 'react-native';
import { spacing } from '../theme';
import { CodeBox } from './CodeBox';
import { InlineError } from './InlineError';
import { parseCodeInput } from './parseCodeInput';
import { useInputColorProps } from './useInputColorProps';

interface CodeInputProps {
  /** Read by screen readers. */
  label: string;
  value: string;
  /** Receives ASCII digits only. */
  onChangeText: (code: string) => void;
  onComplete?: (code: string) => void;
  length?: number;
  error?: string | null;
  isDisabled?: boolean;
  autoFocus?: boolean;
  ref?: Ref<TextInputInstance>;
  testID?: string;
}

export function CodeInput({
  label,
  value,
  onChangeText,
  onComplete,
  length = 6,
  error,
  isDisabled = false,
  ...inputProps
}: CodeInputProps) {
  const { keyboardAppearance } = useInputColorProps();
  const [isFocused, setIsFocused] = useState(false);
  const focusedIndex =
    isFocused && !isDisabled ? Math.min(value.length, length - 1) : -1;

  function handleChangeText(text: string) {
    const code = parseCodeInput(text, value, length);
    if (code === value) {
      return;
    }
    onChangeText(code);
    if (code.length === length) {
      onComplete?.(code);
    }
  }

  return (
    <View style={styles.container}>
      <View>
        <View aria-hidden style={[styles.boxes, isDisabled && styles.disabled]}>
          {Array.from({ length }, (_, index) => (
            <CodeBox
              key={index}
              digit={value[index]}
              isFocused={index === focusedIndex}
              hasError={Boolean(error)}
            />
          ))}
        </View>
        <TextInput
          {...inputProps}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          readOnly={isDisabled}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoCorrect={false}
          caretHidden
          keyboardAppearance={keyboardAppearance}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <InlineError text={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  disabled: { opacity: 0.6 },
  // iOS sends no touches, and so offers no Paste, to a view whose opacity is 0.01 or less.
  input: {
    width: '100%',
    opacity: 0.02,
    color: 'transparent',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
