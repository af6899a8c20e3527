import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Button, Inline, Text } from "@/src/components/ui";
import { wordHoldOf } from "@/src/i18n/wordCargo";
import { groupBy } from "@/src/lib/collections";
import { toggleBulkhead } from "@/src/vessel/editLayout";
import { sectionsOf } from "@/src/vessel/sections";
import { twoDigits } from "@/src/vessel/slot";
import { BaySheet } from "./BaySheet";
import { LayoutEditor } from "./LayoutEditor";
import { QuestionCard } from "./QuestionCard";

export function HoldsCard({ vessel, open, change }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(null);
  const holds = groupBy(sectionsOf(vessel), ({ bay }) => wordHoldOf(t, vessel, bay));
  return (
    <QuestionCard title={t("vessel.holds")} open={open.includes("holds")}>
      <LayoutEditor vessel={vessel} onBay={setEditing} onBulkhead={(bay) => change(toggleBulkhead(vessel, bay))} />
      <Text kind="small">{t("vessel.holdsHint")}</Text>
      <Inline wrap gap="xs" testID="holds">
        {[...holds].map(([name, sections]) => (
          <Badge key={name} label={`${name}: ${sections.map(({ bay }) => twoDigits(bay)).join(", ")}`} />
        ))}
      </Inline>
      {open.includes("holds") && (
        <Button
          icon="checkmark"
          label={t("vessel.holdsRight")}
          onPress={() => change(vessel, "holds")}
          testID="holds-right"
        />
      )}
      {editing && <BaySheet vessel={vessel} first={editing} onChange={change} onClose={() => setEditing(null)} />}
    </QuestionCard>
  );
}
