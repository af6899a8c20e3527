import { StyleSheet } from "react-native";
import { space } from "@/src/theme/tokens";
import { Icon } from "./Icon";
import { Stack } from "./Stack";
import { Text } from "./Text";

export function EmptyState({ icon, text, children }) {
  return (
    <Stack style={styles.empty}>
      <Icon name={icon} tone="muted" size={36} />
      <Text tone="secondary" centred>
        {text}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", paddingVertical: space.xxxl, paddingHorizontal: space.lg },
});
