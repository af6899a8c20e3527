import { useTranslation } from "react-i18next";
import { CONTAINER_TYPES } from "@/src/cargo/container";
import { Choice } from "@/src/components/ui";

export function ContainerKind({ field }) {
  const { t } = useTranslation();
  return (
    <>
      <Choice
        grow
        kind="mono"
        label={t("container.size")}
        options={[20, 40]}
        wordOf={(size) => (size === 20 ? "20'" : "40' / 45'")}
        {...field("sizeFt")}
      />
      <Choice
        grow
        label={t("container.type")}
        options={CONTAINER_TYPES}
        wordOf={(type) => t(`container.types.${type}`)}
        {...field("type")}
      />
    </>
  );
}
