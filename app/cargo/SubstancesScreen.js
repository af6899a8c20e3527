import { useTranslation } from "react-i18next";
import { CategoryChoice } from "@/src/components/cargo/CategoryChoice";
import { ClassAnswer } from "@/src/components/cargo/ClassAnswer";
import { SubstanceCard } from "@/src/components/cargo/SubstanceCard";
import { TableRowChoice } from "@/src/components/cargo/TableRowChoice";
import { EmptyState, LongList, Screen, Text } from "@/src/components/ui";
import { useDetailQuestions } from "@/src/hooks/useDetailQuestions";
import { rowKey } from "@/src/regulations/unTable";

export function SubstancesScreen({ route }) {
  const { t } = useTranslation();
  const { doubt } = route.params;
  const { questions, answer } = useDetailQuestions(route.params);
  const render = (question) => (
    <SubstanceCard question={question}>
      {doubt === "row" && (
        <TableRowChoice
          rows={question.substance.rows}
          onChoose={(row) => answer(question, { tableRow: rowKey(row) })}
        />
      )}
      {doubt === "category" && <CategoryChoice onChange={(stowCat) => answer(question, { stowCat })} />}
      {doubt === "class" && (
        <ClassAnswer key={question.id} entry={question.entries[0]} onAnswer={(fields) => answer(question, fields)} />
      )}
    </SubstanceCard>
  );
  return (
    <Screen fixed overline={t("tab.DgList")} title={t(`doubt.${doubt}.title`)}>
      <LongList
        items={questions}
        header={<Text kind="small">{t(`doubt.${doubt}.fix`)}</Text>}
        render={render}
        empty={<EmptyState icon="checkmark-done" text={t("findings.empty")} />}
      />
    </Screen>
  );
}
