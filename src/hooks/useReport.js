import { useState } from "react";
import { useTranslation } from "react-i18next";
import { createI18n, directionOf } from "@/src/i18n/createI18n";
import { Refusal } from "@/src/lib/Refusal";
import { fileNameOf } from "@/src/reports/parts";
import { stowageReport } from "@/src/reports/stowageReport";
import { toHtml } from "@/src/reports/toHtml";
import { useApp } from "./useApp";
import { useSurvey } from "./usePlan";
import { nextFrame, useTask } from "./useTask";

const SHARE = {
  pdf: (printer, report, locale) => printer.sharePdf(toHtml(report, locale), fileNameOf(report, "pdf")),
  async word(printer, report, locale) {
    // docx is large, so it is not run at start-up.
    const { toWord, WORD_TYPE } = require("@/src/reports/toWord");
    await printer.shareFile(await toWord(report, locale), fileNameOf(report, "docx"), WORD_TYPE);
  },
};

/** Makes and shares the report that `build(t)` gives, in the app's language or in English. */
export function useReport(build) {
  const { t, i18n } = useTranslation();
  const { printer } = useApp();
  const task = useTask();
  const [inEnglish, setInEnglish] = useState(false);
  const language = inEnglish ? "en" : i18n.language;

  const share = (format) =>
    task.run(async () => {
      await nextFrame();
      const report = await build(inEnglish ? createI18n("en").t : t);
      await SHARE[format](printer, report, { language, direction: directionOf(language) }).catch((error) => {
        throw new Refusal("shareFailed", { detail: error.message });
      });
    }, format);

  return { ...task, share, english: i18n.language === "en" ? null : { value: inEnglish, onChange: setInEnglish } };
}

export function useStowageReport() {
  const { now } = useApp();
  const survey = useSurvey();
  return useReport((t) => stowageReport(t, survey, now()));
}
