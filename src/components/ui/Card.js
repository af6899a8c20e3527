import { StyleSheet } from "react-native";
import { corner, space } from "@/src/theme/tokens";
import { themed } from "@/src/theme/usePalette";
import { Inline } from "./Inline";
import { Stack } from "./Stack";
import { Text } from "./Text";

export function Card({ title, badge, children, ...props }) {
  return (
    <Stack style={useCardStyles().card} {...props}>
      {title && (
        <Inline>
          <Text kind="heading" role="heading" grow>
            {title}
          </Text>
          {badge}
        </Inline>
      )}
      {children}
    </Stack>
  );
}

export const useCardStyles = themed((palette) =>
  StyleSheet.create({
    card: {
      backgroundColor: palette.card,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: corner.md,
      padding: space.md,
    },
  }),
);
