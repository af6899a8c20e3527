import { useTranslation } from "react-i18next";
import { Button, Choice, EmptyState, LongList, Notice, Screen } from "@/src/components/ui";
import { FindingGroup } from "@/src/components/verdict/FindingGroup";
import { FindingRow } from "@/src/components/verdict/FindingRow";
import { useFindings } from "@/src/hooks/useFindings";
import { LOOKS } from "@/src/verdict/groupFindings";

export function FindingsScreen({ route }) {
  const { t } = useTranslation();
  const { look, setLook, counts, rows, unchecked, unmarkedQuantities, expand, show } = useFindings(route.params.look);
  const looks = LOOKS.filter((other) => other === look || counts[other] > 0);

  const header = (
    <>
      <Choice
        grow
        options={looks}
        wordOf={(other) => `${t(`findings.look.${other}`)} ${counts[other]}`}
        value={look}
        onChange={setLook}
      />
      {unchecked > 0 && <Notice text={t("home.unchecked", { n: unchecked })} />}
      {unmarkedQuantities && <Notice text={t("findings.noLq")} />}
    </>
  );

  function render({ type, group, finding }) {
    if (type === "group") return <FindingGroup group={group} />;
    if (type === "finding") return <FindingRow finding={finding} onPress={() => show(finding)} />;
    return (
      <Button kind="quiet" label={t("common.showAll", { n: group.findings.length })} onPress={() => expand(group)} />
    );
  }

  return (
    <Screen fixed overline={t("tab.Plan")} title={t("findings.title")}>
      <LongList
        items={rows}
        getItemType={({ type }) => type}
        header={header}
        render={render}
        empty={<EmptyState icon="checkmark-done" text={t("findings.empty")} />}
      />
    </Screen>
  );
}
