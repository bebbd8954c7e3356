import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Notice } from '../../ui';
import { useAlertRestriction } from './useAlertRestriction';

export function AlertRestrictionNotice() {
  const restriction = useAlertRestriction();
  return (
    restriction && (
      <Notice
        tone="warning"
        icon={BellOff}
        text={restriction.warning}
        action={restriction.action}
        style={styles.notice}
        testID="alert-restriction"
      />
    )
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.cardMargin, marginVertical: spacing.xs },
});
