import { splitClass, tidyClass } from "@/src/regulations/classes";
import { parseUnNo } from "@/src/regulations/unTable";

const scopeText = (scope) => scope?.class ?? scope?.unNo ?? "";

export const toRuleForm = (rule) => ({
  scope: scopeText(rule?.scope),
  against: scopeText(rule?.against),
  minLevel: rule?.minLevel ?? 2,
  note: rule?.note ?? "",
  enabled: rule?.enabled ?? true,
});

/** "8" is a class and "1203" a number. "2" or "4.4" is neither: it must not pass as UN 0002 or 0044. */
function readScope(text) {
  const division = splitClass(tidyClass(text))?.division;
  if (division) return { class: division };
  const unNo = /\d{3}|UN|NA/i.test(text) && parseUnNo(text);
  return unNo ? { unNo } : null;
}

export function readRuleForm(form) {
  const rule = { ...form, scope: readScope(form.scope), against: readScope(form.against), note: form.note.trim() };
  return {
    rule,
    errors: {
      scope: !rule.scope && { code: "scope" },
      against: form.against.trim() && !rule.against && { code: "scope" },
    },
  };
}
