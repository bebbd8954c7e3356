import type { GroupCodePreview } from '@wardline/protocol';
import { StyleSheet } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText, Avatar, Card, Notice } from '../../ui';
import { VerificationPill } from '../contacts/VerificationPill';
import { describeProfile } from '../people/describeProfile';
import { useProfileName } from '../people/useProfileName';

/** Names the creator and counts the groups. Their titles are encrypted until the admission. */
export function GroupCodeSummary({ preview }: { preview: GroupCodePreview }) {
  const { creator, groupCount, fullGroupCount, placementEndsAt } = preview;
  const name = useProfileName(creator);
  const dateFormatter = useDateFormatter();
  const nowMs = useSession().serverClock.getEstimateMs();
  return (
    <>
      <Card isPadded hasMargin={false} style={styles.card}>
        <Avatar id={creator.userId} name={name} size={58} />
        <AppText variant="headline" align="center" style={styles.text}>
          {name}
        </AppText>
        <AppText
          variant="subtitle"
          tone="secondary"
          align="center"
          style={styles.text}
        >
          {describeProfile(creator)}
        </AppText>
        <VerificationPill isVerified={creator.isVerified} />
        <AppText weight="600" align="center" style={styles.summary}>
          {t('groupCodes.summary', { count: groupCount })}
        </AppText>
        {placementEndsAt !== null && (
          <AppText variant="secondary" align="center">
            {t('groupCodes.placementEnd', {
              date: dateFormatter.formatDayLabel(placementEndsAt, nowMs),
            })}
          </AppText>
        )}
        <AppText variant="subtitle" tone="secondary" align="center">
          {t('groupCodes.privacy')}
        </AppText>
      </Card>
      {fullGroupCount > 0 && (
        <Notice
          tone="warning"
          text={t('groupCodes.fullGroups', { count: fullGroupCount })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
  text: { alignSelf: 'stretch' },
  summary: { marginTop: spacing.sm },
});
