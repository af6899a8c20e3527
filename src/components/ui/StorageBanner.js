import { StyleSheet, View } from "react-native";
import { useStorageTrouble } from "@/src/hooks/useStorageTrouble";
import { space } from "@/src/theme/tokens";
import { Notice } from "./Notice";

export function StorageBanner() {
  const trouble = useStorageTrouble();
  if (!trouble) return null;
  return (
    <View style={styles.banner}>
      <Notice tone="red" testID="storage-trouble" {...trouble} />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
