import { useTranslation } from "react-i18next";
import { Choice } from "@/src/components/ui";
import { COVERS } from "@/src/vessel/vessel";

export function CoversChoice(props) {
  const { t } = useTranslation();
  return <Choice grow options={COVERS} wordOf={(covers) => t(`vessel.cover.${covers}`)} testID="covers" {...props} />;
}
