import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Button, LoadingState, Notice } from '../../ui';
import { RetryNotice } from './RetryNotice';
import type { DirectoryQuery } from './useDirectoryQuery';

interface DirectoryFooterProps {
  directory: DirectoryQuery;
  hasResults: boolean;
  onInvite: () => void;
}

export function DirectoryFooter({
  directory,
  hasResults,
  onInvite,
}: DirectoryFooterProps) {
  const isVerified = useLiveQuery(
    ({ profiles }) => profiles.getAccount()?.profile?.isVerified,
    [],
  );
  if (directory.isQueryTooLong) {
    return (
      <Notice
        tone="warning"
        text={t('directory.queryTooLong')}
        style={styles.footer}
      />
    );
  }
  if (directory.isLoading) {
    return <LoadingState label={t('directory.searching')} />;
  }
  if (directory.error) {
    return (
      <RetryNotice error={directory.error} onRetry={directory.retryRequest} />
    );
  }
  if (directory.hasNextPage) {
    return (
      <Button
        label={t('directory.showMore')}
        variant="text"
        onPress={directory.loadNextPage}
        style={styles.footer}
      />
    );
  }
  if (directory.isOnCall && !(isVerified && hasResults)) {
    return (
      <Notice
        text={
          isVerified
            ? t('directory.nobodyOnCall')
            : t('directory.onCallNeedsVerification')
        }
        style={styles.footer}
      />
    );
  }
  return hasResults ? null : (
    <Notice
      text={t('directory.noResults')}
      action={{ label: t('invites.invite'), onPress: onInvite }}
      style={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginHorizontal: spacing.listMargin, marginTop: spacing.sm },
});
