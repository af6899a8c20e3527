import { Platform, View } from "react-native";
import { useDirection } from "@/src/hooks/useLayout";

/** Lays its children out in the language's direction, or left to right if `fixed`: a plan is never mirrored. */
export function Direction({ fixed, style, ...props }) {
  const reading = useDirection();
  const direction = fixed ? "ltr" : reading;
  return (
    <View
      {...Platform.select({ web: { dir: direction, style }, default: { style: [style, { direction }] } })}
      {...props}
    />
  );
}
