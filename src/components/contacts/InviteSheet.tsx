import type { RouteOutput } from '@wardline/protocol';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';
import { formatInviteCode } from '../../services/account/contacts/inviteCode';
import { COMPACT_MAX_FONT_SCALE } from '../../theme';
import {
  AppText,
  Button,
  Card,
  ErrorState,
  LoadingState,
  Sheet,
  showToast,
} from '../../ui';
import type { InviteMutation } from './useInviteMutation';

function InviteDetails({ invite }: { invite: RouteOutput<'createInvite'> }) {
  const { platform, config, serverClock } = useSession();
  const code = formatInviteCode(invite.code);
  const expiry = useDateFormatter().formatUntil(
    invite.expiresAt,
    serverClock.getEstimateMs(),
  );

  function shareInvite(): void {
    platform.shareSheet
      .shareText(
        t('invites.invitation', {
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

  return (
    <>
      <AppText variant="secondary" tone="secondary" align="center">
        {t('invites.explanation')}
      </AppText>
      <Card isPadded hasMargin={false}>
        <AppText
          variant="heroTitle"
          align="center"
          hasTabularNumerals
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.code}
          testID="invite-code"
        >
          {code}
        </AppText>
        <AppText variant="subtitle" tone="secondary" align="center">
          {t('invites.expiry', { expiry })}
        </AppText>
      </Card>
      <Button label={t('invites.share')} icon={Share} onPress={shareInvite} />
      <Button
        label={t('invites.copy')}
        icon={Copy}
        variant="secondary"
        onPress={copyCode}
      />
    </>
  );
}

/** Open from `mutation.mutate()` until it is dismissed. */
export function InviteSheet({ mutation }: { mutation: InviteMutation }) {
  return (
    <Sheet
      isOpen={!mutation.isIdle}
      onClose={mutation.reset}
      label={t('invites.invite')}
      title={t('invites.invite')}
      isPadded
    >
      {mutation.isPending && <LoadingState label={t('invites.creating')} />}
      {mutation.isError && (
        <ErrorState
          title={t('invites.creationFailed')}
          body={getErrorText(mutation.error)}
          onRetry={mutation.mutate}
        />
      )}
      {mutation.isSuccess && <InviteDetails invite={mutation.data} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 30, letterSpacing: 2, marginBottom: 2 },
});
