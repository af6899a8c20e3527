/** A Refusal in the officer's language, with the place in the file where there is one. */
export function wordError(t, error) {
  if (error.name !== "Refusal") return t("error.unexpected", { detail: error.message });
  const cause = t(`refusal.${error.code}`, error.values);
  return error.values.line ? `${cause} ${t("error.where", error.values)}` : cause;
}
