import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button, type ButtonProps } from '../../ui';
import type {
  ContactAction,
  ContactActions,
} from '../people/useContactActions';

const VARIANTS: Record<ContactAction, ButtonProps['variant']> = {
  connect: 'primary',
  accept: 'primary',
  confirm: 'primary',
  decline: 'secondary',
  withdraw: 'secondary',
  unblock: 'secondary',
  block: 'dangerSecondary',
  reject: 'dangerSecondary',
};

interface RequestButtonsProps {
  choices: readonly ContactAction[];
  actions: Pick<ContactActions, 'getButtonProps'>;
}

/** Pills that share a line, and wrap under large text. */
export function RequestButtons({ choices, actions }: RequestButtonsProps) {
  return (
    <View style={styles.buttons}>
      {choices.map(choice => (
        <Button
          key={choice}
          size="medium"
          variant={VARIANTS[choice]}
          style={styles.button}
          {...actions.getButtonProps(choice)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  button: { flexGrow: 1 },
});
