import { useTranslation } from "react-i18next";
import { Button, Inline, Text } from "@/src/components/ui";
import { removeBays } from "@/src/vessel/editLayout";
import { twoDigits } from "@/src/vessel/slot";
import { QuestionCard } from "./QuestionCard";

export function UnseenBaysCard({ vessel, change }) {
  const { t } = useTranslation();
  return (
    <QuestionCard title={t("vessel.unseen")} open>
      <Text kind="mono">{vessel.unseenBays.map(twoDigits).join(", ")}</Text>
      <Text kind="small">{t("vessel.unseenHint")}</Text>
      <Inline wrap>
        <Button
          grow
          label={t("vessel.unseenKeep")}
          onPress={() => change({ ...vessel, unseenBays: [] }, "unseenBays")}
          testID="keep-unseen"
        />
        <Button
          grow
          label={t("vessel.unseenRemove")}
          onPress={() => change(removeBays(vessel, vessel.unseenBays), "unseenBays")}
        />
      </Inline>
    </QuestionCard>
  );
}
