import { View } from "react-native";
import { space } from "@/src/theme/tokens";

export function Stack({ gap = "md", grow, style, ...props }) {
  return <View style={[{ gap: space[gap] ?? 0 }, grow && { flex: 1, minWidth: 0 }, style]} {...props} />;
}
