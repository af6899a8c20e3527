import { surveyPlan } from "@/src/verdict/findings";
import { shadeShip } from "@/src/verdict/shadeShip";

/** The latest survey and shading, shared by every screen. Each survey starts from the one before. */
export function createVerdictCache() {
  let survey = null;
  let shading = null;
  return {
    surveyOf(plan, companyRules, today) {
      if (survey?.plan !== plan || survey.companyRules !== companyRules || survey.today !== today) {
        survey = surveyPlan(plan, { companyRules, today }, survey);
      }
      return survey;
    },
    shadesOf(stowage, container) {
      if (shading?.stowage !== stowage || shading.container !== container) {
        shading = { stowage, container, shades: shadeShip(stowage, container) };
      }
      return shading.shades;
    },
  };
}
