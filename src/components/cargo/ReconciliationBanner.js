import { useTranslation } from "react-i18next";
import { RECONCILIATION_FILTERS } from "@/src/cargo/dgList";
import { placeReserved } from "@/src/cargo/edits";
import { reconcile } from "@/src/cargo/reconcile";
import { Button, Chip, CountTile, Inline, Text } from "@/src/components/ui";
import { useEdit } from "@/src/hooks/usePlan";
import { usePro } from "@/src/hooks/usePro";

/** Each count is a filter, and a second tap clears it. */
export function ReconciliationBanner({ plan, filter, onFilter }) {
  const { t } = useTranslation();
  const { pro, gate } = usePro();
  const edit = useEdit();
  const found = reconcile(plan);
  const filtering = (name) => ({ selected: filter === name, onPress: () => onFilter(filter === name ? "all" : name) });
  return (
    <>
      <Inline align="stretch">
        {RECONCILIATION_FILTERS.map((name) => (
          <CountTile
            key={name}
            label={t(`list.${name}`)}
            count={found[name].length}
            tone="accent"
            testID={`count-${name}`}
            {...filtering(name)}
          />
        ))}
      </Inline>
      {(found.unplacedGeneral.length > 0 || filter === "unplacedGeneral") && (
        <Chip
          label={`${t("list.unplacedGeneral")}: ${found.unplacedGeneral.length}`}
          {...filtering("unplacedGeneral")}
        />
      )}
      {filter === "duplicates" && <Text kind="small">{t("list.duplicatesText")}</Text>}
      {filter === "ghosts" && <Text kind="small">{t("doubt.ghost.fix")}</Text>}
      {found.unchecked.length > 0 && (
        <Button
          icon={pro ? "locate-outline" : "lock-closed"}
          label={t("home.placeAll")}
          onPress={() => gate(() => edit(placeReserved, t("home.placedAll")))}
          testID="place-all"
        />
      )}
    </>
  );
}
