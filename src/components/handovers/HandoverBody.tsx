import { StyleSheet, View } from 'react-native';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Button } from '../../ui';
import type { BodyProps } from '../payloads/payloadView';
import { HandoverOverview } from './HandoverOverview';

export function HandoverBody({
  message,
  accessibilityProps,
}: BodyProps<'handover'>) {
  const { conversationId, messageId, content } = message;
  const navigation = useMainNavigation();
  const { userId } = useSession();
  const needsReview = !content.closure && content.recipientId === userId;
  return (
    <View style={styles.card} testID="handover-card">
      <HandoverOverview
        batch={[message]}
        accessibilityProps={accessibilityProps}
      />
      <Button
        variant={needsReview ? 'primary' : 'inverted'}
        size="small"
        label={needsReview ? t('handovers.review') : t('handovers.open')}
        onPress={() =>
          navigation.push('Handover', { conversationId, messageId })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: 6, paddingTop: spacing.xs } });
