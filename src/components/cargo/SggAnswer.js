import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Chip, Inline, Sheet, Toggle } from "@/src/components/ui";
import { wordGroup } from "@/src/i18n/wordCargo";
import { toggled } from "@/src/lib/collections";
import { SggPicker } from "./SggPicker";

/** Blank, none in one tap, a group in two, or the `offered` groups in one. A second tap on "none" blanks it again. */
export function SggAnswer({ value, offered, onChange }) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(null);
  const named = (groups) => groups.map((group) => wordGroup(t, group)).join(", ");
  const grouped = value?.length > 0;
  const finish = (groups) => {
    setPicking(null);
    onChange(groups.length ? groups : null);
  };
  const press = (group) =>
    picking.several ? setPicking({ ...picking, groups: toggled(picking.groups, group) }) : finish([group]);

  return (
    <Inline wrap gap="xs">
      {!grouped && offered?.length > 0 && (
        <Chip grow label={named(offered)} onPress={() => onChange(offered)} testID="sgg-offer" />
      )}
      <Chip
        grow
        label={t("sgg.none")}
        selected={value?.length === 0}
        onPress={() => onChange(value?.length === 0 ? null : [])}
        testID="sgg-none"
      />
      <Chip
        grow
        label={grouped ? named(value) : t("sgg.choose")}
        selected={grouped}
        onPress={() => setPicking({ groups: value ?? [], several: value?.length > 1 })}
        testID="sgg-choose"
      />
      {picking && (
        <Sheet
          title={t("sgg.title")}
          onClose={() => setPicking(null)}
          footer={
            picking.several && (
              <Button grow kind="primary" label={t("common.save")} onPress={() => finish(picking.groups)} />
            )
          }
        >
          <Toggle
            label={t("sgg.several")}
            value={picking.several}
            onChange={(several) => setPicking({ ...picking, several })}
          />
          <SggPicker chosen={picking.groups} onPress={press} />
        </Sheet>
      )}
    </Inline>
  );
}
