import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Activity from 'lucide-react-native/icons/activity';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Footprints from 'lucide-react-native/icons/footprints';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppPressable } from '../components/AppPressable';
import { AppText } from '../components/AppText';
import { colors, sizes, spacing } from '../theme';

const TABS = [
  { name: 'Today', Icon: Footprints },
  { name: 'Food', Icon: Utensils },
  { name: 'Activity', Icon: Activity },
  { name: 'History', Icon: ChartNoAxesColumn },
] as const;

/** iOS has no trait for the tab role, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, Icon }) => {
        const isSelected = state.routeNames[state.index] === name;
        const color = isSelected ? 'primary' : 'textTertiary';
        const label = t(`common.tabs.${name}`);
        return (
          <AppPressable
            key={name}
            role={TAB_ROLE}
            aria-label={TAB_ROLE === 'tab' ? label : t('common.tabLabel', { label })}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon size={24} color={colors[color]} />
            <AppText
              variant="footnote"
              color={color}
              maxFontSizeMultiplier={1.5}
              style={styles.label}
            >
              {label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingTop: spacing.xs,
  },
  label: { fontWeight: '500' },
});
