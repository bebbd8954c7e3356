import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { t } from '../i18n';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  durationsMs,
  pressScales,
  useTheme,
} from '../theme';
import {
  AppText,
  CountBadge,
  PressableScale,
  useHaptics,
  useTabBarOffset,
} from '../ui';
import { useTabBadgeCount } from './useTabBadgeCount';

const ICON_SIZE = 24;
const INDICATOR_TIMING = { duration: durationsMs.transition };

/** Pass as `tabBar={props => <FloatingTabBar {...props} />}`. Reads `title` and `tabBarIcon`. */
export function FloatingTabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps) {
  const styles = useStyles();
  const haptics = useHaptics();
  const bottom = useTabBarOffset();

  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            haptics.triggerFeedback('selection');
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <TabItem
            key={route.key}
            title={options?.title ?? route.name}
            renderIcon={options?.tabBarIcon}
            routeName={route.name}
            isSelected={isSelected}
            onPress={selectTab}
          />
        );
      })}
    </View>
  );
}

interface TabItemProps {
  title: string;
  renderIcon: BottomTabNavigationOptions['tabBarIcon'];
  routeName: string;
  isSelected: boolean;
  onPress: () => void;
}

function TabItem({
  title,
  renderIcon,
  routeName,
  isSelected,
  onPress,
}: TabItemProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const badgeCount = useTabBadgeCount(routeName);
  const color = isSelected ? colors.accentText : colors.textPrimary;
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, INDICATOR_TIMING),
    transform: [{ scale: withTiming(isSelected ? 1 : 0.8, INDICATOR_TIMING) }],
  }));

  return (
    <PressableScale
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0
          ? t('common.tabWithBadge', { title, count: badgeCount })
          : title
      }
      pressedScale={pressScales.chip}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.indicator, indicatorStyle]}
      />
      <View aria-hidden>
        {renderIcon?.({ focused: isSelected, color, size: ICON_SIZE })}
      </View>
      <AppText
        variant="tabLabel"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={{ color }}
      >
        {title}
      </AppText>
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <CountBadge count={badgeCount} size="small" />
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    bar: {
      position: 'absolute',
      left: spacing.cardMargin,
      right: spacing.cardMargin,
      height: sizes.tabBar,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: 5,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.translucentBorder,
      backgroundColor: colors.backgroundElevated,
      boxShadow: shadows.tabBar,
    },
    // A longer label gets a wider tab. Its weight is constant, so that selection moves no tab.
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.xs,
      height: 50,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
    },
    indicator: { borderRadius: radii.pill, backgroundColor: colors.accentTint },
    badge: {
      position: 'absolute',
      top: -1,
      start: '50%',
      marginStart: 3,
      padding: 1.5,
      borderRadius: radii.pill,
      backgroundColor: colors.backgroundElevated,
    },
  }),
);
