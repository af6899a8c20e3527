import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, Text, Touchable } from "@/src/components/ui";
import { LOOK_ICONS } from "@/src/components/ui/Badge";
import { joined, wordBay } from "@/src/i18n/wordCargo";
import { TOUCH, corner } from "@/src/theme/tokens";
import { themed } from "@/src/theme/usePalette";
import { twoDigits } from "@/src/vessel/slot";

export const BayTab = memo(function BayTab({ bay, look, selected, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={joined(wordBay(t, bay), look && t(`look.${look}`))}
      style={[styles.tab, selected && styles.selected]}
      onPress={() => onChoose(bay)}
      testID={`bay-tab-${bay}`}
    >
      <Text kind="mono" tone={selected ? "ink" : "secondary"}>
        {twoDigits(bay)}
      </Text>
      {look && <Icon name={LOOK_ICONS[look]} tone={look} size={15} />}
    </Touchable>
  );
});

const useStyles = themed((palette) =>
  StyleSheet.create({
    tab: {
      width: TOUCH,
      height: TOUCH,
      alignItems: "center",
      paddingTop: 4,
      borderWidth: 2,
      borderColor: "transparent",
      borderRadius: corner.md,
    },
    selected: { borderColor: palette.ink, backgroundColor: palette.card },
  }),
);
