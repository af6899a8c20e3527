import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApp } from "./useApp";

/**
 * A screen's draft. `read(draft)` is the subject's own reader, which gives `{ errors, warnings, … }`.
 * Errors show after the first try at saving, and leaving with changes asks first.
 */
export function useForm(createInitial, read) {
  const { t } = useTranslation();
  const { session } = useApp();
  const navigation = useNavigation();
  const [initial, setInitial] = useState(createInitial);
  const [draft, setDraft] = useState(initial);
  const [tried, setTried] = useState(false);
  const leaving = useRef(false);
  const result = read(draft);
  const changed = JSON.stringify(draft) !== JSON.stringify(initial);
  const word = (problem) => (problem ? t(`invalid.${problem.code}`, problem.values) : null);

  usePreventRemove(changed, async ({ data }) => {
    const question = { title: t("form.discardTitle"), action: t("form.discard"), danger: true };
    if (leaving.current || (await session.confirm(question))) navigation.dispatch(data.action);
  });

  const set = (changes) => setDraft((current) => ({ ...current, ...changes }));
  function leave() {
    leaving.current = true;
    navigation.goBack();
  }

  return {
    draft,
    result,
    changed,
    set,
    leave,
    reset(values) {
      setInitial(values);
      setDraft(values);
    },
    /** The props that tie an input to one field. */
    field: (name) => ({
      value: draft[name],
      onChange: (value) => set({ [name]: value }),
      error: tried ? word(result.errors[name]) : null,
      warning: word(result.warnings?.[name]),
    }),
    submit(save) {
      const problem = Object.values(result.errors).find(Boolean);
      setTried(true);
      if (problem) return session.toast(word(problem));
      leave();
      save(result);
    },
  };
}
