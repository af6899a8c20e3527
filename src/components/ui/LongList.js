import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { space } from "@/src/theme/tokens";
import { Stack } from "./Stack";

/** A list that draws only what is in view. `header` scrolls with it. */
export function LongList({ items, render, keyOf = (item) => item.id, header, empty, ...props }) {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => String(keyOf(item))}
      renderItem={({ item }) => <View style={styles.item}>{render(item)}</View>}
      ListHeaderComponent={
        header && (
          <Stack gap="sm" style={styles.item}>
            {header}
          </Stack>
        )
      }
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingBottom: space.xxxl },
  item: { padding: space.xs },
});
