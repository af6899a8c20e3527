import { StyleSheet } from "react-native";
import { Touchable } from "./Touchable";

/** Fills one cell of a PinnedGrid. */
export function GridCell({ fill, ...props }) {
  return <Touchable style={[styles.cell, { backgroundColor: fill }]} {...props} />;
}

const styles = StyleSheet.create({ cell: { flex: 1, alignItems: "center", justifyContent: "center" } });
