import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { answerSgg, sggQuestions } from "@/src/verdict/questions";
import { useEdit, useSurvey } from "./usePlan";

/** The ship's SGG questions. The last answer leads back to where the officer came from. */
export function useSggQuestions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edit = useEdit();
  const [showAnswered, setShowAnswered] = useState(false);
  const questions = sggQuestions(useSurvey());
  const blank = questions.filter((question) => !question.sgg);
  const offered = blank.filter((question) => question.offer);
  const sweepable = blank.filter((question) => !question.offer);

  function answer(chosen, sggOf) {
    const answers = chosen.map((question) => ({ entries: question.entries, sgg: sggOf(question) }));
    if (!showAnswered && answers.filter(({ sgg }) => sgg).length === blank.length) navigation.goBack();
    edit((plan) => answerSgg(plan, answers), t("common.saved"));
  }

  return {
    shown: showAnswered ? questions.filter((question) => question.sgg) : [...offered, ...sweepable],
    counts: {
      blank: blank.length,
      answered: questions.length - blank.length,
      offered: offered.length,
      sweepable: sweepable.length,
    },
    showAnswered,
    setShowAnswered,
    answerOne: (question, sgg) => answer([question], () => sgg),
    takeOffers: () => answer(offered, (question) => question.offer.sgg),
    sweep: () => answer(sweepable, () => []),
  };
}
