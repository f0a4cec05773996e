import { Platform, View } from 'react-native';

import { maxFontScales, radii, sizes, spacing } from '../../styles';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { PressableScale } from '../components/common/PressableScale';
import { createStylesHook } from '../hooks/useTheme';

const TAB_ICONS = { Home: 'home', Rewards: 'gift', Statement: 'calendar', Settings: 'settings' };

// iOS has no trait for "tablist" or "tab". VoiceOver announces the children of a "tabbar" as tabs,
// so that view must not be flattened.
const TAB_LIST_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const insetStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  function openTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={styles.background}>
      <View {...TAB_LIST_PROPS} collapsable={false} style={[styles.bar, insetStyle]}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name}
            badgeCount={descriptors[route.key].options.tabBarBadge}
            isSelected={index === state.index}
            onPress={() => openTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

function Tab({ name, badgeCount, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'link' : 'textMuted';
  const hasBadge = badgeCount > 0;

  return (
    <PressableScale
      role="tab"
      aria-label={hasBadge ? `${name}, ${badgeCount} waiting` : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} />
        {hasBadge && (
          <View style={styles.badge}>
            <AppText variant="caption" weight="bold" color="surface" allowFontScaling={false}>
              {badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {name}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createStylesHook(colors => ({
  background: { backgroundColor: colors.backgroundEnd },
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 10px ${colors.shadow}`,
  },
  tab: {
    flex: 1,
    maxWidth: 160,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  indicator: {
    width: 58,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
  badge: {
    position: 'absolute',
    top: -2,
    right: spacing.xs,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.redemption,
  },
}));
