import { StyleSheet, View } from "react-native";
import { corner, space } from "@/src/theme/tokens";
import { themed } from "@/src/theme/usePalette";

export function ProgressBar({ share, label }) {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <View
      style={styles.track}
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    track: { alignSelf: "stretch", borderRadius: corner.sm, overflow: "hidden", backgroundColor: palette.border },
    done: { height: space.sm, backgroundColor: palette.ink },
  }),
);
