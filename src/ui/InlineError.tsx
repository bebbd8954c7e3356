import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

/** Renders nothing without `text`. */
export function InlineError({ text }: { text?: string | null }) {
  const { colors } = useTheme();
  useAnnouncement(text ?? undefined);
  if (!text) {
    return null;
  }
  return (
    <View role="alert" style={styles.container}>
      <View style={styles.icon}>
        <CircleAlert size={16} color={colors.dangerText} />
      </View>
      <AppText variant="secondary" tone="danger" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: 6, paddingHorizontal: 4 },
  icon: { paddingTop: 1.5 },
  text: { flexShrink: 1 },
});
