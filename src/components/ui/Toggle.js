import { StyleSheet } from "react-native";
import { TOUCH, space } from "@/src/theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** The whole line is the target, which a gloved thumb hits more surely than a switch. */
export function Toggle({ label, value, onChange }) {
  return (
    <Touchable role="checkbox" aria-checked={value} style={styles.row} onPress={() => onChange(!value)}>
      <Icon name={value ? "checkbox" : "square-outline"} size={26} tone={value ? "ink" : "muted"} />
      <Text grow>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, flexDirection: "row", alignItems: "center", gap: space.md },
});
