import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedScrollHandler, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { TOUCH, space } from "@/src/theme/tokens";
import { themed } from "@/src/theme/usePalette";
import { Direction } from "./Direction";
import { Text } from "./Text";

/** A matrix that scrolls both ways while its headings stay in view. */
export function PinnedGrid({ rows, columns, renderColumn, renderCell, wordRow = String, cellWidth = TOUCH }) {
  const styles = useStyles();
  const scrolled = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrolled.set(event.contentOffset.x));
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: -scrolled.get() }] }));
  const across = (render, style) =>
    columns.map((column) => (
      <View key={column} style={[styles.cell, { width: cellWidth }, style]}>
        {render(column)}
      </View>
    ));

  return (
    <Direction fixed style={styles.grid}>
      <View style={styles.columnHeadings}>
        <Animated.View style={[styles.row, following]}>{across(renderColumn, styles.heading)}</Animated.View>
      </View>
      <Animated.ScrollView contentContainerStyle={styles.body}>
        <View>
          {rows.map((row) => (
            <View key={row} style={[styles.cell, styles.heading]}>
              <Text kind="monoSmall" centred maxFontSizeMultiplier={1}>
                {wordRow(row)}
              </Text>
            </View>
          ))}
        </View>
        <Animated.ScrollView horizontal onScroll={onScroll} scrollEventThrottle={16}>
          <View>
            {rows.map((row) => (
              <View key={row} style={styles.row}>
                {across((column) => renderCell(row, column))}
              </View>
            ))}
          </View>
        </Animated.ScrollView>
      </Animated.ScrollView>
    </Direction>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    grid: { flex: 1, paddingHorizontal: space.lg },
    columnHeadings: { marginLeft: TOUCH, overflow: "hidden" },
    body: { flexDirection: "row", paddingBottom: space.lg },
    row: { flexDirection: "row" },
    cell: {
      width: TOUCH,
      height: TOUCH + 2,
      justifyContent: "center",
      borderWidth: 0.5,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    heading: { backgroundColor: palette.inset },
  }),
);
