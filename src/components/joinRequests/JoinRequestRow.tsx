import type { Profile } from '@wardline/protocol';
import { StyleSheet, View } from 'react-native';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { AssessedJoinRequest } from '../../services/features/joinRequests/assessJoinRequest';
import { createThemedStyles } from '../../theme';
import { Button, Notice, PersonRow } from '../../ui';
import { VerificationPill } from '../contacts/VerificationPill';
import { describeProfile } from '../people/describeProfile';
import { CompareCodeButton } from '../safetyCode/CompareCodeButton';
import type { JoinDecisions } from './useJoinDecisions';

interface JoinRequestRowProps {
  request: AssessedJoinRequest;
  /** The profiles in the same list, which may hold namesakes. */
  listedProfiles: readonly Profile[];
  decisions: JoinDecisions;
}

function getWarningTitle(
  { names, profiles }: ScreenSession,
  { code, status, userId }: AssessedJoinRequest,
): string | undefined {
  if (status === 'other_admin' && code) {
    const name = names.getPersonName(code.creatorId);
    return t('joinRequests.own.codeFrom', { name });
  }
  return status === 'unconfirmed_key' && profiles.getProfile(userId)
    ? t('joinRequests.knownAs', { name: names.getPersonName(userId) })
    : undefined;
}

export function JoinRequestRow({
  request,
  listedProfiles,
  decisions,
}: JoinRequestRowProps) {
  const { userId, identityPublicKey, profile, status } = request;
  const styles = useStyles();
  const isKeyUnconfirmed = status === 'unconfirmed_key';
  const { name, warningTitle } = useLiveQuery(
    session => ({
      name: session.names.getProfileName(request.profile, listedProfiles),
      warningTitle: getWarningTitle(session, request),
    }),
    [listedProfiles, request],
  );
  return (
    <View style={styles.row} testID="join-request">
      <PersonRow
        id={userId}
        name={name}
        subtitle={describeProfile(profile)}
        avatarSize={40}
      />
      <View style={styles.details}>
        {status !== 'verified' && status !== 'open' && (
          <Notice
            tone="warning"
            title={warningTitle}
            text={t(`joinRequests.warnings.${status}`)}
          />
        )}
        {isKeyUnconfirmed && (
          <CompareCodeButton
            userId={userId}
            identityPublicKey={identityPublicKey}
          />
        )}
        <View style={styles.line}>
          <View style={styles.badge}>
            {status !== 'invalid' && (
              <VerificationPill
                isVerified={profile.isVerified && !isKeyUnconfirmed}
              />
            )}
          </View>
          <View style={styles.line}>
            <Button
              label={t('joinRequests.decline')}
              aria-label={t('joinRequests.declineNamed', { name })}
              variant="secondary"
              size="small"
              {...decisions.getDeclineProps(request)}
            />
            {status !== 'invalid' && (
              <Button
                label={t('joinRequests.approve')}
                aria-label={t('joinRequests.approveNamed', { name })}
                variant="secondary"
                size="small"
                {...decisions.getApproveProps(request, name)}
              />
            )}
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: {
    paddingBottom: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  details: { gap: spacing.xs, paddingHorizontal: spacing.listMargin },
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  badge: { flexGrow: 1, flexDirection: 'row' },
}));
