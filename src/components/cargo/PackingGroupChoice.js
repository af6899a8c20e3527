import { useTranslation } from "react-i18next";
import { Choice } from "@/src/components/ui";
import { PACKING_GROUPS } from "@/src/regulations/classes";

export function PackingGroupChoice({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Choice
      grow
      label={t("entry.packingGroup")}
      options={PACKING_GROUPS}
      value={value}
      onChange={(group) => onChange(group === value ? null : group)}
    />
  );
}
