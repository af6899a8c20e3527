import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge, Button, Inline, Stack, Text } from "@/src/components/ui";
import { useSettle } from "@/src/hooks/useSettle";
import { wordCause } from "@/src/i18n/wordReason";
import { space } from "@/src/theme/tokens";

/** A cause's heading, with the one step that settles all its findings. */
export function FindingGroup({ group }) {
  const { t } = useTranslation();
  const settle = useSettle();
  const { look, cause, findings } = group;
  const reasons = findings.flatMap((finding) => finding.reasons.filter((reason) => reason.doubt === cause));
  const action = reasons.length > 0 && settle(reasons, findings[0].units[0].container);
  return (
    <Stack gap="sm" style={styles.group} testID={`group-${cause}`}>
      <Inline>
        <Text kind="heading" role="heading" grow>
          {wordCause(t, group)}
        </Text>
        <Badge tone={look === "checked" ? "green" : look} kind="monoSmall" label={findings.length} />
      </Inline>
      {look === "amber" && <Text kind="small">{t(`doubt.${cause}.fix`)}</Text>}
      {action && <Button {...action} testID="settle" />}
    </Stack>
  );
}

const styles = StyleSheet.create({ group: { paddingTop: space.md } });
