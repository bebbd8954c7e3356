import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ConfirmationOptions, useConfirmation } from '../ui';

/** While `hasUnsavedInput`, leaving the screen needs the user's confirmation. */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  confirmation: ConfirmationOptions,
  onDiscard?: () => void,
): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await requestConfirmation({ ...confirmation, isDestructive: true })) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });
}
