import { useTranslation } from "react-i18next";
import { Button, Card, Icon, Inline, Text } from "@/src/components/ui";
import { LOOK_ICONS } from "@/src/components/ui/Badge";
import { joined } from "@/src/i18n/wordCargo";
import { wordReason } from "@/src/i18n/wordReason";
import { lookOfReason } from "@/src/verdict/shading";

export function ReasonCard({ reason, action }) {
  const { t } = useTranslation();
  const { source, text, detail, neighbour, doubt, mark } = wordReason(t, reason);
  const look = lookOfReason(reason);
  return (
    <Card gap="xs" testID={`reason-${look}`}>
      <Inline gap="xs">
        <Icon name={LOOK_ICONS[look]} tone={look} size={16} />
        <Text kind="label" tone={look} grow>
          {source}
        </Text>
      </Inline>
      <Text kind="strong">{text}</Text>
      {Boolean(detail) && <Text kind="small">{joined(neighbour, detail)}</Text>}
      {Boolean(doubt) && (
        <Text kind="small" tone={look}>
          {mark || doubt}
        </Text>
      )}
      {action && <Button {...action} />}
    </Card>
  );
}
