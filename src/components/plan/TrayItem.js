import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Text, Touchable } from "@/src/components/ui";
import { joined, wordContents, wordNumber } from "@/src/i18n/wordCargo";
import { corner, space } from "@/src/theme/tokens";
import { themed } from "@/src/theme/usePalette";

const PULL = [-8, 8];

/** A pull across the tray lifts the container, and a swipe along it scrolls. */
export function TrayItem({ container, entries, selected, upright, drag, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onStart((event) => drag.begin(container, event))
    .onUpdate(drag.move)
    .onFinalize(drag.end);
  return (
    <GestureDetector
      gesture={upright ? pan.activeOffsetX(PULL) : pan.activeOffsetY(PULL)}
      touchAction={upright ? "pan-y" : "pan-x"}
    >
      <View collapsable={false} style={styles.slot}>
        <Touchable
          aria-selected={selected}
          style={[styles.item, selected && styles.selected]}
          onPress={onPress}
          testID="tray-item"
        >
          <Text kind="strong" tone={selected ? "onInk" : "ink"} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {wordContents(t, container, entries)}
          </Text>
          <Text kind="monoSmall" tone={selected ? "onInk" : "secondary"} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {joined(`${container.sizeFt}'`, wordNumber(t, container))}
          </Text>
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    slot: { padding: 2 },
    item: {
      height: 52,
      maxWidth: 240,
      justifyContent: "center",
      paddingHorizontal: space.sm,
      borderRadius: corner.md,
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.card,
    },
    selected: { backgroundColor: palette.accent, borderColor: palette.accent },
  }),
);
