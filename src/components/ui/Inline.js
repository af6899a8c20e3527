import { StyleSheet } from "react-native";
import { Stack } from "./Stack";

export function Inline({ gap = "sm", wrap, align = "center", style, ...props }) {
  return <Stack gap={gap} style={[styles.row, { alignItems: align }, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({ row: { flexDirection: "row" }, wrap: { flexWrap: "wrap" } });
