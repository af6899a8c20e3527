import { useState } from "react";
import { useTranslation } from "react-i18next";
import { wordError } from "@/src/i18n/wordError";

/** Lets the screen draw before more work holds the thread. */
export const nextFrame = () => new Promise((resolve) => setTimeout(resolve));

/** Runs slow work that can fail. `busy` is the name given to `run`, and `error` is worded for the officer. */
export function useTask() {
  const { t } = useTranslation();
  const [{ busy, failure }, setState] = useState({});
  async function run(work, name = true) {
    setState({ busy: name });
    try {
      await work();
      setState({});
    } catch (error) {
      setState({ failure: error });
    }
  }
  return { run, busy, error: failure && wordError(t, failure), errorCode: failure?.code };
}
