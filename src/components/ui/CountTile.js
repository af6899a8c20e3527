import { StyleSheet, View } from "react-native";
import { space } from "@/src/theme/tokens";
import { usePalette } from "@/src/theme/usePalette";
import { LOOK_ICONS } from "./Badge";
import { useCardStyles } from "./Card";
import { Icon } from "./Icon";
import { Inline } from "./Inline";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A count takes its `tone` only while it is above zero. */
export function CountTile({ label, count, tone, icon = LOOK_ICONS[tone], selected, testID, onPress }) {
  const palette = usePalette();
  const shown = count > 0 ? tone : undefined;
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      aria-label={`${label}: ${count}`}
      aria-selected={selected}
      onPress={onPress}
      style={[
        useCardStyles().card,
        styles.tile,
        shown && { backgroundColor: palette.fills[shown], borderColor: palette[shown] },
        selected && { backgroundColor: palette.ink, borderColor: palette.ink },
      ]}
    >
      <Inline gap="xs">
        <Text kind="figure" tone={selected ? "onInk" : shown} testID={testID} numberOfLines={1} grow>
          {count}
        </Text>
        {icon && <Icon name={icon} tone={selected ? "onInk" : (shown ?? "muted")} size={16} />}
      </Inline>
      <Text kind="label" tone={selected ? "onInk" : "secondary"}>
        {label}
      </Text>
    </Frame>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexShrink: 1, flexBasis: 96, padding: space.sm } });
