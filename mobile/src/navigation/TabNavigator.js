import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppIcon } from '../components/AppIcon.js';
import { AppText } from '../components/AppText.js';
import { RADIUS } from '../constants/theme.js';
import DayBookTabScreen from '../screens/dayBooks/DayBookTabScreen.js';
import HomeScreen from '../screens/home/HomeScreen.js';
import ProductsScreen from '../screens/products/ProductsScreen.js';
import ReportsScreen from '../screens/reports/ReportsScreen.js';
import MoreScreen from '../screens/settings/MoreScreen.js';

const Tab = createBottomTabNavigator();

const TAB_ICONS = {
  Home: 'home',
  DayBookTab: 'book-open-variant',
  Products: 'package-variant-closed',
  Reports: 'chart-bar',
  More: 'dots-horizontal',
};

// The library's bar has a fixed height, which cuts Hindi labels at large font scales.
function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.inputFill,
    borderTopColor: colors.divider,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map(({ name }, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'brand' : 'muted';
        const label = t(`common.tabs.${name}`);
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && { backgroundColor: colors.brandTint }]}>
              <AppIcon name={TAB_ICONS[name]} tone={tone} size={24} />
            </View>
            <AppText variant="badge" tone={tone} numberOfLines={1}>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(barProps) => <TabBar {...barProps} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="DayBookTab" component={DayBookTabScreen} />
      <Tab.Screen name="Products" component={ProductsScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
