import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Platform } from "react-native";
import { GuardedScreen } from "@/src/components/overlays/GuardedScreen";
import { useDirection } from "@/src/hooks/useLayout";
import { useFleetState } from "@/src/hooks/usePlan";
import { usePalette } from "@/src/theme/usePalette";
import { Tabs } from "./Tabs";
import { CompleteDetailsScreen } from "./cargo/CompleteDetailsScreen";
import { ContainerScreen } from "./cargo/ContainerScreen";
import { EntryScreen } from "./cargo/EntryScreen";
import { SggScreen } from "./cargo/SggScreen";
import { SubstancesScreen } from "./cargo/SubstancesScreen";
import { BayScreen } from "./plan/BayScreen";
import { ExportScreen } from "./plan/ExportScreen";
import { FindingsScreen } from "./plan/FindingsScreen";
import { ImportScreen } from "./plan/ImportScreen";
import { SafeSlotsScreen } from "./plan/SafeSlotsScreen";
import { AboutScreen } from "./settings/AboutScreen";
import { LanguageScreen } from "./settings/LanguageScreen";
import { ChecklistScreen } from "./tools/ChecklistScreen";
import { ChecklistsScreen } from "./tools/ChecklistsScreen";
import { CompanyRuleScreen } from "./tools/CompanyRuleScreen";
import { CompanyRulesScreen } from "./tools/CompanyRulesScreen";
import { CompareScreen } from "./tools/CompareScreen";
import { ScanScreen } from "./tools/ScanScreen";
import { TableScreen } from "./tools/TableScreen";
import { DocScreen } from "./vessels/DocScreen";
import { VesselScreen } from "./vessels/VesselScreen";

const Stack = createNativeStackNavigator();

// A browser would take a covered screen out of the layout, and a list of zero-height rows then draws every one.
const SCREEN_OPTIONS = {
  headerShown: false,
  presentation: Platform.select({ web: "transparentModal", default: "card" }),
};

const ALWAYS = {
  Tabs,
  Import: ImportScreen,
  NewVessel: VesselScreen,
  Table: TableScreen,
  Compare: CompareScreen,
  Scan: ScanScreen,
  Checklists: ChecklistsScreen,
  Checklist: ChecklistScreen,
  CompanyRules: CompanyRulesScreen,
  CompanyRule: CompanyRuleScreen,
  Language: LanguageScreen,
  About: AboutScreen,
};

// These exist only while a plan is open, and close by themselves when it goes or another takes its place.
const WITH_PLAN = {
  Bay: BayScreen,
  Findings: FindingsScreen,
  SafeSlots: SafeSlotsScreen,
  Export: ExportScreen,
  Sgg: SggScreen,
  Substances: SubstancesScreen,
  Container: ContainerScreen,
  Entry: EntryScreen,
  CompleteDetails: CompleteDetailsScreen,
  Vessel: VesselScreen,
  Doc: DocScreen,
};

const declare = (screens) =>
  Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} getId={({ params }) => params?.containerKey} />
  ));

export function Navigation() {
  const palette = usePalette();
  const direction = useDirection();
  const vesselId = useFleetState((state) => state.plan?.vessel.id);
  const base = palette.dark ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: { ...base.colors, background: palette.page, card: palette.card, border: palette.border },
  };
  return (
    <NavigationContainer theme={theme} direction={direction} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ children }) => <GuardedScreen>{children}</GuardedScreen>}
      >
        {declare(ALWAYS)}
        {vesselId && <Stack.Group navigationKey={vesselId}>{declare(WITH_PLAN)}</Stack.Group>}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
