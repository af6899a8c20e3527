import { useTranslation } from "react-i18next";
import { SggAnswer } from "@/src/components/cargo/SggAnswer";
import { SubstanceCard } from "@/src/components/cargo/SubstanceCard";
import { Button, Choice, EmptyState, LongList, Screen, Text } from "@/src/components/ui";
import { useSggQuestions } from "@/src/hooks/useSggQuestions";
import { joined } from "@/src/i18n/wordCargo";

export function SggScreen() {
  const { t } = useTranslation();
  const { shown, counts, showAnswered, setShowAnswered, answerOne, takeOffers, sweep } = useSggQuestions();

  const header = (
    <>
      <Choice
        grow
        options={[false, true]}
        wordOf={(answered) =>
          answered ? `${t("sgg.answered")} ${counts.answered}` : `${t("vessel.toAnswer")} ${counts.blank}`
        }
        value={showAnswered}
        onChange={setShowAnswered}
      />
      <Text kind="small">{t("doubt.sgg.fix")}</Text>
    </>
  );
  const footer = !showAnswered && counts.blank > 0 && (
    <>
      {counts.offered > 0 && (
        <Button label={t("sgg.takeOffers", { n: counts.offered })} onPress={takeOffers} testID="take-offers" />
      )}
      {counts.sweepable > 0 && (
        <Button label={t("sgg.sweep", { n: counts.sweepable })} onPress={sweep} testID="sweep" />
      )}
    </>
  );
  const render = (question) => (
    <SubstanceCard question={question}>
      {question.offer && (
        <Text kind="label" tone="accent">
          {joined(t(`sgg.ground.${question.offer.ground}`), question.offer.sgg.join(", ") || t("sgg.none"))}
        </Text>
      )}
      <SggAnswer
        key={question.id}
        value={question.sgg}
        offered={question.offer?.sgg}
        onChange={(sgg) => answerOne(question, sgg)}
      />
    </SubstanceCard>
  );

  return (
    <Screen fixed overline={t("tab.DgList")} title={t("sgg.title")} footer={footer}>
      <LongList
        items={shown}
        header={header}
        render={render}
        empty={<EmptyState icon="checkmark-done" text={t("findings.empty")} />}
      />
    </Screen>
  );
}
