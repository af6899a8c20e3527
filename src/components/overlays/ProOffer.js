import { useTranslation } from "react-i18next";
import { Button, Icon, Inline, Notice, Stack, Text } from "@/src/components/ui";
import { usePurchase } from "@/src/hooks/usePro";

const FEATURES = ["placement", "doc", "export", "safeSlots", "details"];

export function ProOffer() {
  const { t } = useTranslation();
  const { method, busy, reason, buy, restore, retry } = usePurchase();
  return (
    <Stack gap="sm">
      {FEATURES.map((feature) => (
        <Inline key={feature}>
          <Icon name="checkmark" size={18} />
          <Text grow>{t(`pro.feature.${feature}`)}</Text>
        </Inline>
      ))}
      <Text kind="small">{t("pro.terms")}</Text>
      {reason && (
        <Notice
          tone={reason === "cancelled" ? "secondary" : "red"}
          text={t(`pro.failure.${reason}`)}
          action={reason === "unreachable" && { label: t("common.retry"), onPress: retry }}
        />
      )}
      <Button
        kind="primary"
        label={t("pro.buy")}
        busy={busy && method === "purchasePro"}
        disabled={busy}
        onPress={buy}
        testID="buy-pro"
      />
      <Button label={t("pro.restore")} busy={busy && method === "restore"} disabled={busy} onPress={restore} />
    </Stack>
  );
}
