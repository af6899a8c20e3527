import { useTranslation } from "react-i18next";
import { Notice, Text } from "@/src/components/ui";
import { DistanceCards } from "@/src/components/verdict/DistanceCards";
import { ReasonCard } from "@/src/components/verdict/ReasonCard";
import { wordNeed } from "@/src/i18n/wordDistance";
import { EDITION } from "@/src/regulations/edition";
import { colourOf } from "@/src/verdict/doubts";

function wordHeadline(t, { level, otherShip, requirements: [worst] }) {
  if (otherShip || level) return wordNeed(t, otherShip ? "otherShip" : level);
  if (!worst) return t("compare.noLevel");
  return worst.doubt ? t("compare.onlyDoubts") : wordNeed(t, worst.need);
}

export function CompareResult({ result }) {
  const { t } = useTranslation();
  const cards = (doubtful) =>
    result.requirements
      .filter(({ doubt }) => Boolean(doubt) === doubtful)
      .map((reason, at) => <ReasonCard key={at} reason={reason} />);
  return (
    <>
      <Notice
        tone={colourOf(result.requirements)}
        kind="heading"
        text={wordHeadline(t, result)}
        testID="compare-level"
      />
      {cards(false)}
      {result.distances && <DistanceCards distances={result.distances} />}
      {cards(true)}
      <Text kind="small" tone="muted">
        {t("about.edition", EDITION)}
      </Text>
    </>
  );
}
