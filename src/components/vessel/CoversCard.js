import { useTranslation } from "react-i18next";
import { distinct } from "@/src/lib/collections";
import { setCovers } from "@/src/vessel/editLayout";
import { CoversChoice } from "./CoversChoice";
import { QuestionCard } from "./QuestionCard";

export function CoversCard({ vessel, open, change }) {
  const { t } = useTranslation();
  const kinds = distinct(vessel.holds.map((hold) => hold.covers));
  const asked = open.includes("covers");
  return (
    <QuestionCard title={t("vessel.covers")} open={asked}>
      <CoversChoice
        value={!asked && kinds.length === 1 && kinds[0]}
        onChange={(covers) => change(setCovers(vessel, covers), "covers")}
      />
    </QuestionCard>
  );
}
