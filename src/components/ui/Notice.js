import { StyleSheet } from "react-native";
import { usePalette } from "@/src/theme/usePalette";
import { LOOK_ICONS } from "./Badge";
import { Button } from "./Button";
import { useCardStyles } from "./Card";
import { Icon } from "./Icon";
import { Inline } from "./Inline";
import { Text } from "./Text";

export function Notice({ text, tone = "accent", kind, action, testID }) {
  const palette = usePalette();
  const colours = {
    backgroundColor: palette.fills[tone],
    borderColor: palette[tone === "secondary" ? "border" : tone],
  };
  return (
    <Inline wrap role={tone === "red" ? "alert" : undefined} testID={testID} style={[useCardStyles().card, colours]}>
      <Inline style={styles.message}>
        <Icon name={LOOK_ICONS[tone] ?? "information-circle"} tone={tone} />
        <Text kind={kind} grow>
          {text}
        </Text>
      </Inline>
      {action && <Button grow {...action} />}
    </Inline>
  );
}

const styles = StyleSheet.create({ message: { flexGrow: 100, flexShrink: 1, flexBasis: 220 } });
