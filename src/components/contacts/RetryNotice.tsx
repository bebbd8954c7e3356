import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';
import { spacing } from '../../theme';
import { Notice } from '../../ui';

interface RetryNoticeProps {
  /** Nothing is rendered for null. */
  error: Error | null;
  onRetry: () => void;
  /** Set to false inside a container that has its own padding. */
  hasMargin?: boolean;
}

export function RetryNotice({
  error,
  onRetry,
  hasMargin = true,
}: RetryNoticeProps) {
  return (
    error && (
      <Notice
        tone="danger"
        text={getErrorText(error)}
        action={{ label: t('common.retry'), onPress: onRetry }}
        style={hasMargin && styles.margin}
      />
    )
  );
}

const styles = StyleSheet.create({
  margin: { marginHorizontal: spacing.listMargin, marginVertical: spacing.sm },
});
