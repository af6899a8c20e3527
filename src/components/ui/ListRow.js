import { StyleSheet } from "react-native";
import { TOUCH, space } from "@/src/theme/tokens";
import { useCardStyles } from "./Card";
import { Icon } from "./Icon";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function ListRow({ icon, title, subtitle, badge, endIcon = "chevron-forward", children, ...props }) {
  return (
    <Touchable style={[useCardStyles().card, styles.row]} {...props}>
      {icon && <Icon name={icon} size={22} />}
      <Stack gap="xs" grow>
        {title && <Text kind="strong">{title}</Text>}
        {Boolean(subtitle) && <Text kind="small">{subtitle}</Text>}
        {children}
      </Stack>
      {badge}
      {endIcon && <Icon name={endIcon} tone="muted" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, flexDirection: "row", alignItems: "center", gap: space.md },
});
