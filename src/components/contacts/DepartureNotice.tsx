import type { Profile } from '@wardline/protocol';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Notice } from '../../ui';

export function DepartureNotice({ departure }: Pick<Profile, 'departure'>) {
  return departure ? (
    <Notice
      {...t(`presence.departures.${departure}`, { returnObjects: true })}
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
