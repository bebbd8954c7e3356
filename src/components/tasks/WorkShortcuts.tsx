import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { createThemedStyles, type TileColor } from '../../theme';
import { AppText, type IconComponent, IconTile, Pressable } from '../../ui';

interface ShortcutProps {
  icon: IconComponent;
  color: TileColor;
  title: string;
  text: string;
  isOverdue?: boolean;
  onPress: () => void;
}

function Shortcut({
  title,
  text,
  isOverdue,
  onPress,
  ...tileProps
}: ShortcutProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={[title, text].join(t('lists.separator'))}
      onPress={onPress}
      style={({ pressed }) => [styles.shortcut, pressed && styles.pressed]}
    >
      <IconTile {...tileProps} />
      <View style={styles.text}>
        <AppText variant="listTitle">{title}</AppText>
        <AppText
          variant="caption"
          tone={isOverdue ? 'danger' : 'secondary'}
          weight={isOverdue ? '700' : undefined}
        >
          {text}
        </AppText>
      </View>
    </Pressable>
  );
}

/** The entries to Jobs and Cases on the Chats screen. */
export function WorkShortcuts({ onShowCases }: { onShowCases: () => void }) {
  const styles = useStyles();
  const navigation = useMainNavigation();
  const caseCount = useLiveQuery(
    ({ handovers }) => handovers.countOpenCases(),
    [],
  );
  const { ownCount, overdueCount, unassignedCount } = useLiveQuery(
    ({ tasks }) => {
      const ownTasks = tasks.listOpenTasks('mine');
      return {
        ownCount: ownTasks.length,
        overdueCount: ownTasks.filter(tasks.isOverdue).length,
        unassignedCount: tasks.listOpenTasks('unassigned').length,
      };
    },
    [],
  );

  function describeTasks(): string {
    if (overdueCount > 0) {
      return t('tasks.shortcuts.overdueCount', { count: overdueCount });
    }
    return ownCount === 0 && unassignedCount > 0
      ? t('tasks.shortcuts.unassignedCount', { count: unassignedCount })
      : t('tasks.shortcuts.ownCount', { count: ownCount });
  }

  return (
    <View style={styles.row}>
      <Shortcut
        icon={ListChecks}
        color="amber"
        title={t('tasks.title')}
        text={describeTasks()}
        isOverdue={overdueCount > 0}
        onPress={() => navigation.navigate('Tasks')}
      />
      <Shortcut
        icon={ClipboardList}
        color="violet"
        title={t('tasks.shortcuts.cases')}
        text={t('tasks.shortcuts.openCaseCount', { count: caseCount })}
        onPress={onShowCases}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.listMargin,
    marginVertical: spacing.xs,
  },
  shortcut: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
    paddingHorizontal: 10,
    borderRadius: radii.notice,
    backgroundColor: colors.backgroundGrouped,
  },
  pressed: { backgroundColor: colors.controlFill },
  text: { flex: 1 },
}));
