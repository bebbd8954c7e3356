import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { AppText, IconCircle } from '../../ui';
import { DeliveryMark } from '../message/DeliveryMark';
import { usePayloadViews } from '../payloads/usePayloadViews';
import type { ChatPreview } from './getChatRowContent';

interface ChatPreviewLineProps {
  preview: ChatPreview;
  isUnread: boolean;
}

export function ChatPreviewLine({ preview, isUnread }: ChatPreviewLineProps) {
  const { colors } = useTheme();
  const views = usePayloadViews();
  const { prefix, text, deliveryState, contentKind } = preview;
  const icon = contentKind && views[contentKind].previewIcon;
  return (
    <View style={styles.line}>
      {prefix?.tone === 'danger' && (
        <CircleAlert size={16} strokeWidth={2.4} color={colors.dangerText} />
      )}
      {deliveryState && <DeliveryMark state={deliveryState} />}
      {icon && (
        <IconCircle
          icon={icon}
          size={21}
          iconSize={12}
          color={colors.successText}
          backgroundColor={colors.successTint}
        />
      )}
      <AppText
        variant="secondary"
        tone={isUnread ? 'primary' : 'secondary'}
        weight={isUnread ? '600' : undefined}
        align="left"
        numberOfLines={1}
        style={styles.text}
      >
        {prefix && (
          <AppText variant="secondary" tone={prefix.tone} weight="700">
            {`${prefix.label} `}
          </AppText>
        )}
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flex: 1 },
});
