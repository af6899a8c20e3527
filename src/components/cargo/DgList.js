import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { dgListRows } from "@/src/cargo/dgList";
import { Button, EmptyState, Field, Inline, LongList } from "@/src/components/ui";
import { usePlacing } from "@/src/hooks/usePlacing";
import { useSurvey } from "@/src/hooks/usePlan";
import { usePro } from "@/src/hooks/usePro";
import { looksByContainer } from "@/src/verdict/groupFindings";
import { DgRow } from "./DgRow";
import { ReconciliationBanner } from "./ReconciliationBanner";

export function DgList({ filter, onFilter }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { pro, gate } = usePro();
  const survey = useSurvey();
  const place = usePlacing();
  const [search, setSearch] = useState("");
  const wanted = useDeferredValue(search);
  const { plan } = survey;
  const rows = useMemo(() => dgListRows(plan, filter, wanted), [plan, filter, wanted]);

  const header = (
    <>
      <ReconciliationBanner plan={plan} filter={filter} onFilter={onFilter} />
      {filter === "all" && (
        <Inline wrap>
          <Button grow label={t("container.add")} onPress={() => navigate("Container", {})} testID="add-container" />
          <Button
            grow
            icon={pro ? undefined : "lock-closed"}
            label={t("details.title")}
            onPress={() => gate(() => navigate("CompleteDetails"))}
            testID="complete-details"
          />
        </Inline>
      )}
      <Field
        bare
        inputMode="search"
        autoCorrect={false}
        clearButtonMode="while-editing"
        label={t("list.search")}
        value={search}
        onChange={setSearch}
        testID="search"
      />
    </>
  );

  const render = (row) => (
    <DgRow
      row={row}
      look={looksByContainer(survey).get(row.container.key)}
      onOpen={() => navigate("Container", { containerKey: row.container.key })}
      onPlace={() => place(row.container, row.container.reserved)}
    />
  );

  const empty = (
    <EmptyState icon="list-outline" text={t(filter === "all" && !wanted ? "list.empty" : "list.noMatch")} />
  );
  return <LongList items={rows} header={header} render={render} empty={empty} />;
}
