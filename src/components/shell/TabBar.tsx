import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { toggleSidebar, useSidebar } from '@/navigation/useSidebar';
import { createStylesHook, radius, spacing } from '@/theme';

const TABS = [
  { routeName: '(library)', name: 'library', icon: 'albums' },
  { routeName: 'search', name: 'search', icon: 'search' },
  { routeName: 'settings', name: 'settings', icon: 'settings-sharp' },
] as const satisfies { routeName: string; name: string; icon: IconName }[];

const RAIL_WIDTH = 76;

/** The tabs, as a bar at the bottom or as a rail at the side. */
export function TabBar({
  state,
  navigation,
  insets,
  isRail,
}: BottomTabBarProps & { isRail: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCollapsible } = useSidebar();
  const activeRoute = state.routes[state.index];

  function selectTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // The active tab's screen answers this event by scrolling to the top or going back.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (activeRoute?.name !== routeName) navigation.navigate(routeName);
  }

  const containerStyle = isRail
    ? [
        styles.rail,
        {
          width: RAIL_WIDTH + insets.left,
          paddingLeft: insets.left,
          paddingTop: insets.top + spacing.xs,
        },
      ]
    : [styles.bar, { paddingBottom: insets.bottom }];
  return (
    <View style={containerStyle}>
      {isCollapsible && (
        <IconButton
          icon="menu"
          label={t('common.showSidebar')}
          onPress={toggleSidebar}
          style={styles.toggle}
        />
      )}
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {TABS.map(({ routeName, name, icon }) => {
          const isActive = activeRoute?.name === routeName;
          const color = isActive ? 'accent' : 'textSubtle';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={isActive}
              onPress={() => selectTab(routeName)}
              style={[styles.tab, !isRail && styles.barTab]}
            >
              {isActive && <View style={isRail ? styles.railIndicator : styles.barIndicator} />}
              <Icon name={icon} size={22} color={color} />
              <Text variant="label" color={color} maxFontSizeMultiplier={1.2}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => {
  const surface = { borderColor: palette.border, backgroundColor: palette.surface };
  const indicator = {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  } as const;
  return {
    bar: { ...surface, borderTopWidth: StyleSheet.hairlineWidth },
    rail: { ...surface, borderRightWidth: StyleSheet.hairlineWidth },
    barTabs: { flexDirection: 'row' },
    railTabs: { flex: 1, justifyContent: 'center', gap: spacing.md },
    tab: { minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
    barTab: { flex: 1 },
    barIndicator: { ...indicator, top: 0, width: 28, height: 3 },
    railIndicator: { ...indicator, right: 0, width: 3, height: 28 },
    toggle: { alignSelf: 'center' },
  };
});
