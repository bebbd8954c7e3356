import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { StyleSheet } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { formatNameList } from '../../i18n/formatNameList';
import { spacing } from '../../theme';
import { Notice } from '../../ui';

/** Tells the user whom they cover for, and when their own cover is unavailable. */
export function CoverNotices() {
  const navigation = useMainNavigation();
  const dateFormatter = useDateFormatter();
  const dutyText = useLiveQuery(
    ({ availability, names, serverClock }) => {
      const duties = availability.listCoverDuties();
      const [firstDuty] = duties;
      if (!firstDuty) {
        return null;
      }
      return duties.length === 1
        ? t('availability.coverDuty', {
            name: names.getPersonName(firstDuty.userId),
            until: dateFormatter.formatUntil(
              firstDuty.endsAt,
              serverClock.getEstimateMs(),
            ),
          })
        : t('availability.coverDuties', {
            people: formatNameList(
              duties.map(duty => names.getPersonName(duty.userId)),
              Infinity,
            ),
          });
    },
    [dateFormatter],
  );
  const unavailableCoverName = useLiveQuery(({ availability, names }) => {
    const coverId = availability.getUnavailableCoverId();
    return coverId && names.getPersonName(coverId);
  }, []);
  return (
    <>
      {dutyText !== null && (
        <Notice
          tone="accent"
          icon={UserRoundCheck}
          text={dutyText}
          style={styles.notice}
        />
      )}
      {unavailableCoverName !== null && (
        <Notice
          tone="warning"
          text={t('availability.unavailableCover', {
            name: unavailableCoverName,
          })}
          action={{
            label: t('availability.chooseCover'),
            onPress: () => navigation.navigate('Availability'),
          }}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.cardMargin, marginVertical: spacing.xs },
});
