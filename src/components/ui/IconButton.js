import { StyleSheet } from "react-native";
import { TOUCH, corner } from "@/src/theme/tokens";
import { themed } from "@/src/theme/usePalette";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function IconButton({ icon, label, kind, onPress, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[kind]]}
      onPress={onPress}
      disabled={!onPress}
      {...props}
    >
      <Icon name={icon} size={22} tone={kind === "primary" ? "onInk" : "ink"} />
    </Touchable>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    button: { width: TOUCH, height: TOUCH, alignItems: "center", justifyContent: "center", borderRadius: corner.md },
    primary: { backgroundColor: palette.ink },
    inset: { backgroundColor: palette.inset },
  }),
);
