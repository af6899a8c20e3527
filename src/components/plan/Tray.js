import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isPlaced } from "@/src/cargo/container";
import { entriesOf } from "@/src/cargo/entry";
import { Button } from "@/src/components/ui";
import { useSelect } from "@/src/hooks/usePlan";
import { TrayItem } from "./TrayItem";

/** The containers that have no slot, DG first. */
export function Tray({ scene: { survey, selected }, drag, upright, onAdd }) {
  const { t } = useTranslation();
  const select = useSelect();
  const { plan } = survey;
  const waiting = useMemo(
    () => plan.containers.filter((container) => !isPlaced(container)).sort((a, b) => b.isDg - a.isDg),
    [plan],
  );
  const renderItem = ({ item }) => (
    <TrayItem
      container={item}
      entries={entriesOf(plan, item.key)}
      selected={item === selected}
      upright={upright}
      drag={drag}
      onPress={() => select(item.key)}
    />
  );
  return (
    <View style={[styles.tray, !upright && styles.lying]}>
      {waiting.length === 0 ? (
        <Button icon="add" label={t("entry.add")} onPress={onAdd} />
      ) : (
        <FlashList
          data={waiting}
          horizontal={!upright}
          keyExtractor={({ key }) => key}
          renderItem={renderItem}
          showsHorizontalScrollIndicator={false}
          aria-label={t("list.unplaced")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tray: { flex: 1 }, lying: { height: 56, justifyContent: "center" } });
