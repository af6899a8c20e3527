import { useTranslation } from "react-i18next";
import { Choice } from "@/src/components/ui";
import { CATEGORIES } from "@/src/regulations/categories";

export function CategoryChoice({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Choice
      kind="mono"
      label={t("rule.category")}
      options={[...CATEGORIES.keys()]}
      value={value}
      onChange={(category) => onChange(category === value ? null : category)}
    />
  );
}
