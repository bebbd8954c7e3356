import Delete from 'lucide-react-native/icons/delete';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { spacing } from '../theme';
import { PIN_KEY_WIDTH, PinKey, type PinKeyProps } from './PinKey';

const DIGIT_ROWS = ['123', '456', '789'];

interface PinKeypadProps {
  onDigitPress: (digit: string) => void;
  onDeletePress: () => void;
  isDisabled?: boolean;
  /** The key before 0, such as biometric unlock. */
  extraKey?: PinKeyProps;
}

export function PinKeypad({
  onDigitPress,
  onDeletePress,
  isDisabled,
  extraKey,
}: PinKeypadProps) {
  function renderDigitKey(digit: string) {
    return (
      <PinKey
        key={digit}
        label={digit}
        isDisabled={isDisabled}
        onPress={() => onDigitPress(digit)}
      />
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {Array.from(digits, renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ? (
          <PinKey isDisabled={isDisabled} {...extraKey} />
        ) : (
          <View style={styles.spacer} />
        )}
        {renderDigitKey('0')}
        <PinKey
          label={t('common.deleteDigit')}
          icon={Delete}
          isDisabled={isDisabled}
          onPress={onDeletePress}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { alignSelf: 'center', gap: spacing.md },
  row: { flexDirection: 'row', gap: 22 },
  spacer: { width: PIN_KEY_WIDTH },
});
