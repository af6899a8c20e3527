import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { changeEntries } from "@/src/cargo/edits";
import { detailQuestions } from "@/src/verdict/questions";
import { useEdit, useSurvey } from "./usePlan";

/** The substances with one kind of missing detail. The last answer leads back to where the officer came from. */
export function useDetailQuestions({ doubt, unNos }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edit = useEdit();
  const questions = detailQuestions(useSurvey(), doubt, unNos);
  function answer(question, fields) {
    if (questions.length === 1) navigation.goBack();
    edit((plan) => changeEntries(plan, question.entries, fields), t("common.saved"));
  }
  return { questions, answer };
}
