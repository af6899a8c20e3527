import { useTranslation } from "react-i18next";
import { Chip, Inline } from "@/src/components/ui";
import { wordGroup } from "@/src/i18n/wordCargo";
import { SEGREGATION_GROUPS } from "@/src/regulations/segregationGroups";

export function SggPicker({ chosen, onPress }) {
  const { t } = useTranslation();
  return (
    <Inline wrap gap="xs">
      {SEGREGATION_GROUPS.map((group) => (
        <Chip
          key={group}
          grow
          label={wordGroup(t, group)}
          selected={chosen.includes(group)}
          onPress={() => onPress(group)}
          testID={`pick-${group}`}
        />
      ))}
    </Inline>
  );
}
