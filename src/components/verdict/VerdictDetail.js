import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice, Stack, Text } from "@/src/components/ui";
import { useSettle } from "@/src/hooks/useSettle";
import { wordCode } from "@/src/i18n/wordProvision";
import { wordReason } from "@/src/i18n/wordReason";
import { distinctBy } from "@/src/lib/collections";
import { EDITION } from "@/src/regulations/edition";
import { worstFirst } from "@/src/verdict/groupFindings";
import { ReasonCard } from "./ReasonCard";

const SHOWN_AT_FIRST = 8;

/** Every reason for a verdict, with the company's apart. `onLeave` runs before a button takes the officer elsewhere. */
export function VerdictDetail({ verdict, container, onLeave }) {
  const { t } = useTranslation();
  const settle = useSettle();
  const [whole, setWhole] = useState(false);
  const unlike = (reasons) => distinctBy(reasons, (reason) => JSON.stringify(wordReason(t, reason)));
  const hidden = !whole && verdict.reasons.length > SHOWN_AT_FIRST;
  const reasons = unlike(worstFirst(verdict.reasons).slice(0, hidden ? SHOWN_AT_FIRST : undefined));

  function actionFor(reason) {
    const action = settle([reason], container);
    const onPress = () => {
      onLeave?.();
      action.onPress();
    };
    return action && { ...action, onPress };
  }

  return (
    <Stack gap="sm" testID="verdict-detail">
      {reasons.length === 0 && <Notice tone="green" text={t("verdict.allPassed")} />}
      {reasons.map((reason, at) => (
        <ReasonCard key={at} reason={reason} action={actionFor(reason)} />
      ))}
      {hidden && (
        <Button
          kind="quiet"
          label={t("common.showAll", { n: verdict.reasons.length })}
          onPress={() => setWhole(true)}
        />
      )}
      {verdict.company.length > 0 && <Text kind="overline">{t("company.title")}</Text>}
      {unlike(verdict.company).map((reason, at) => (
        <ReasonCard key={at} reason={reason} />
      ))}
      {verdict.reminders.length > 0 && <Text kind="overline">{t("verdict.reminders")}</Text>}
      {verdict.reminders.map((code) => (
        <Text key={code} kind="small">
          {wordCode(t, code)}
        </Text>
      ))}
      <Text kind="small" tone="muted">
        {t("about.edition", EDITION)}
      </Text>
    </Stack>
  );
}
