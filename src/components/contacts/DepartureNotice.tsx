import type { Profile } from '@wardline/protocol';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { StyleSheet } from 'react-native';
import { presenceText } from '../../i18n/availability';
import { spacing } from '../../theme';
import { Notice } from '../../ui';

export function DepartureNotice({ departure }: Pick<Profile, 'departure'>) {
  return departure ? (
    <Notice
      {...presenceText.departures[departure]}
      tone="warning"
      icon={UserRoundX}
      style={styles.notice}
      testID="departure-notice"
    />
  ) : null;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.cardMargin },
});
