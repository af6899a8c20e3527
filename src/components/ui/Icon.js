import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet } from "react-native";
import { useDirection } from "@/src/hooks/useLayout";
import { usePalette } from "@/src/theme/usePalette";

export function Icon({ name, tone = "ink", size = 20 }) {
  const mirrored = useDirection() === "rtl" && /back|forward|undo/.test(name);
  return (
    <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} style={mirrored && styles.mirrored} />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
