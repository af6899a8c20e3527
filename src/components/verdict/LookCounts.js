import { useTranslation } from "react-i18next";
import { Badge, Inline } from "@/src/components/ui";
import { SLOT_LOOKS } from "@/src/drawing/bayTotals";

/** A badge for each look with a count above zero. */
export function LookCounts({ counts, testID }) {
  const { t } = useTranslation();
  return (
    <Inline gap="xs" wrap>
      {SLOT_LOOKS.filter((look) => counts[look] > 0).map((look) => (
        <Badge
          key={look}
          role="img"
          tone={look}
          kind="monoSmall"
          label={counts[look]}
          aria-label={`${t(`look.${look}`)}: ${counts[look]}`}
          testID={testID && `${testID}-${look}`}
        />
      ))}
    </Inline>
  );
}
