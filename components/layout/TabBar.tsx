import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import {
  AppText,
  CompactTextScope,
  Icon,
  TAB_LIST_ROLE,
  Touchable,
  type IconName,
} from '@/components/ui';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { brandColors, radii, spacing } from '@/theme';

export interface TabIcons {
  selected: IconName;
  unselected: IconName;
}

interface TabBarProps extends BottomTabBarProps {
  iconsByRoute: Record<string, TabIcons>;
}

const MAX_BADGE_COUNT = 99;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  iconsByRoute,
}: TabBarProps) {
  const styles = useStyles();

  return (
    <View
      accessibilityRole={TAB_LIST_ROLE}
      style={[styles.bar, { paddingBottom: insets.bottom + spacing.xs }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icons = iconsByRoute[route.name];
        const badgeCount = Number(
          descriptors[route.key]?.options.tabBarBadge ?? 0
        );
        const color = isSelected ? 'brand' : 'textTertiary';

        return (
          <Touchable
            key={route.key}
            role="tab"
            accessibilityLabel={
              badgeCount > 0 ? `${route.name}, ${badgeCount} open` : route.name
            }
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              if (!isSelected) navigation.navigate(route.name, route.params);
            }}
            style={styles.tab}
          >
            <View
              collapsable={false}
              style={[styles.pill, isSelected && styles.selectedPill]}
            >
              {icons && (
                <Icon
                  name={isSelected ? icons.selected : icons.unselected}
                  size={22}
                  color={color}
                />
              )}
              {badgeCount > 0 && (
                <View style={styles.badge}>
                  <AppText
                    variant="badge"
                    allowFontScaling={false}
                    style={styles.badgeText}
                  >
                    {badgeCount > MAX_BADGE_COUNT
                      ? `${MAX_BADGE_COUNT}+`
                      : badgeCount}
                  </AppText>
                </View>
              )}
            </View>
            <CompactTextScope>
              <AppText
                variant={isSelected ? 'badge' : 'caption'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {route.name}
              </AppText>
            </CompactTextScope>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  pill: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.panel,
  },
  selectedPill: { backgroundColor: palette.tones.brand.fill },
  badge: {
    position: 'absolute',
    top: -4,
    left: 28,
    minWidth: 21,
    height: 21,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: palette.card,
    borderRadius: radii.pill,
    backgroundColor: palette.tones.danger.solid,
  },
  badgeText: { color: brandColors.white },
}));
