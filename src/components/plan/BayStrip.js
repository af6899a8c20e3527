import { memo, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Direction } from "@/src/components/ui";
import { bayLooks } from "@/src/drawing/bayTotals";
import { useMeasured } from "@/src/hooks/useLayout";
import { TOUCH } from "@/src/theme/tokens";
import { BayTab } from "./BayTab";

/** Every bay, one tap away. */
export const BayStrip = memo(function BayStrip({ scene, current, onChoose }) {
  const { t } = useTranslation();
  const scroller = useRef(null);
  const [size, onLayout] = useMeasured();
  const bays = bayLooks(scene);
  const position = bays.findIndex(({ bay }) => bay === current);

  useEffect(() => {
    if (size) scroller.current.scrollTo({ x: (position + 0.5) * TOUCH - size.width / 2, animated: false });
  }, [position, size]);

  return (
    <Direction fixed style={styles.strip} onLayout={onLayout}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        role="tablist"
        aria-label={t("import.bays")}
      >
        {bays.map(({ bay, look }) => (
          <BayTab key={bay} bay={bay} look={look} selected={bay === current} onChoose={onChoose} />
        ))}
      </ScrollView>
    </Direction>
  );
});

const styles = StyleSheet.create({ strip: { height: TOUCH } });
