import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { GroupCode } from '../../services/features/joinRequests/groupCodes';
import {
  formatGroupCode,
  formatGroupLink,
} from '../../services/features/joinRequests/groupCodeText';
import { spacing } from '../../theme';
import { AppText, Button, Card, showToast } from '../../ui';
import { formatGroupTitles } from '../groups/formatGroupTitles';

export function GroupCodeCard({ groupCode }: { groupCode: GroupCode }) {
  const { config, groupCodes, platform, serverClock } = useSession();
  const { codeId, conversationIds, placementEndsAt, useCount, maxUseCount } =
    groupCode;
  const { pendingKey, requestChange } = useConfirmedMutation();
  const dateFormatter = useDateFormatter();
  const nowMs = serverClock.getEstimateMs();
  const code = formatGroupCode(groupCode.code);
  const expiry = dateFormatter.formatUntil(groupCode.expiresAt, nowMs);
  const groupTitles = useLiveQuery(
    session => formatGroupTitles(session, conversationIds),
    [conversationIds],
  );
  const details = [
    t('groupCodes.usage', { useCount, maxUseCount }),
    t('groupCodes.expiry', { expiry }),
    placementEndsAt !== null &&
      t('groupCodes.placementEnd', {
        date: dateFormatter.formatDayLabel(placementEndsAt, nowMs),
      }),
  ];

  /** The text leaves Wardline, so it names no group. */
  function shareLink(): void {
    platform.shareSheet
      .shareText(
        t('groupCodes.invitation', {
          link: formatGroupLink(config.serverUrl, groupCode.code),
          code,
          expiry,
          downloadUrl: config.downloadUrl,
        }),
      )
      .catch(() =>
        showToast({ tone: 'error', text: t('invites.shareFailed') }),
      );
  }

  function copyCode(): void {
    platform.clipboard.copyText(code);
    showToast({ tone: 'success', text: t('invites.copied') });
  }

  const confirmRevocation = () =>
    requestChange({
      key: codeId,
      confirmation: {
        ...t('groupCodes.revokeConfirmation', { returnObjects: true }),
        isDestructive: true,
      },
      submitChange: () => groupCodes.revokeCode(codeId),
      successText: t('groupCodes.revokeSuccess'),
    });

  return (
    <Card isPadded hasMargin={false} style={styles.card}>
      <AppText
        variant="title"
        align="center"
        hasTabularNumerals
        style={styles.code}
        testID="group-code"
      >
        {code}
      </AppText>
      <AppText variant="secondary" align="center">
        {groupTitles}
      </AppText>
      <AppText variant="subtitle" tone="secondary" align="center">
        {details.filter(Boolean).join('\n')}
      </AppText>
      <Button label={t('groupCodes.share')} icon={Share} onPress={shareLink} />
      <View style={styles.buttons}>
        <Button
          label={t('invites.copy')}
          icon={Copy}
          variant="secondary"
          size="medium"
          onPress={copyCode}
          style={styles.button}
        />
        <Button
          label={t('groupCodes.revoke')}
          variant="dangerSecondary"
          size="medium"
          isLoading={pendingKey !== null}
          onPress={confirmRevocation}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  code: { letterSpacing: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  button: { flexGrow: 1 },
});
