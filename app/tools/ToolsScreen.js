import { useTranslation } from "react-i18next";
import { ListRow, Screen } from "@/src/components/ui";

const TOOLS = [
  ["Compare", "swap-horizontal", "compare.title", "compare.intro"],
  ["Table", "grid-outline", "rule.table", "table.intro"],
  ["Scan", "scan-outline", "scan.title", "scan.intro"],
  ["Checklists", "clipboard-outline", "checklist.title", "checklist.intro"],
  ["CompanyRules", "business-outline", "company.title", "company.intro"],
];

export function ToolsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen tab overline="Stowlight" title={t("tab.Tools")}>
      {TOOLS.map(([screen, icon, title, subtitle]) => (
        <ListRow
          key={screen}
          icon={icon}
          title={t(title)}
          subtitle={t(subtitle)}
          onPress={() => navigation.navigate(screen)}
          testID={`tool-${screen.toLowerCase()}`}
        />
      ))}
    </Screen>
  );
}
