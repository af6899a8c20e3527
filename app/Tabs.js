import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GuardedScreen } from "@/src/components/overlays/GuardedScreen";
import { Icon } from "@/src/components/ui";
import { useLandscape } from "@/src/hooks/useLayout";
import { FONTS } from "@/src/theme/fonts";
import { TAB_BAR, TOUCH } from "@/src/theme/tokens";
import { usePalette } from "@/src/theme/usePalette";
import { DgListScreen } from "./cargo/DgListScreen";
import { PlanScreen } from "./plan/PlanScreen";
import { SettingsScreen } from "./settings/SettingsScreen";
import { ToolsScreen } from "./tools/ToolsScreen";
import { VesselsScreen } from "./vessels/VesselsScreen";

const Tab = createBottomTabNavigator();

const TABS = [
  ["Plan", PlanScreen, "grid"],
  ["DgList", DgListScreen, "list"],
  ["Tools", ToolsScreen, "construct"],
  ["Vessels", VesselsScreen, "boat"],
  ["Settings", SettingsScreen, "settings"],
];

export function Tabs() {
  const { t } = useTranslation();
  const palette = usePalette();
  const landscape = useLandscape();
  const insets = useSafeAreaInsets();
  const look = {
    headerShown: false,
    tabBarActiveTintColor: palette.ink,
    tabBarInactiveTintColor: palette.muted,
    tabBarLabelPosition: landscape ? "beside-icon" : "below-icon",
    tabBarLabelStyle: { fontFamily: FONTS.semibold, fontSize: landscape ? 13 : 10.5, lineHeight: 20 },
    tabBarStyle: { height: (landscape ? TOUCH : TAB_BAR) + insets.bottom },
  };
  return (
    <Tab.Navigator screenOptions={look} screenLayout={({ children }) => <GuardedScreen>{children}</GuardedScreen>}>
      {TABS.map(([name, component, icon]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tab.${name}`),
            tabBarButtonTestID: `tab-${icon}`,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} tone={focused ? "ink" : "muted"} size={22} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
