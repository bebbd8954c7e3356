import { StyleSheet } from 'react-native';
import { commonText } from '../../i18n/common';
import { getErrorText } from '../../i18n/errors';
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
        action={{ label: commonText.retry, onPress: onRetry }}
        style={hasMargin && styles.margin}
      />
    )
  );
}

const styles = StyleSheet.create({
  margin: { marginHorizontal: spacing.listMargin, marginVertical: spacing.sm },
});
