import { View } from 'react-native';
import { t } from '../../i18n';
import { createThemedStyles } from '../../theme';
import { AppText } from '../../ui';

export function UnreadDivider({ unreadCount }: { unreadCount: number }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.line} />
      <AppText
        role="heading"
        variant="badge"
        tone="accent"
        align="center"
        style={styles.label}
      >
        {t('chats.unreadCount', { count: unreadCount })}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.accentRing },
  label: { flexShrink: 1 },
}));
