import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { cellOf, isPlaced } from "@/src/cargo/container";
import { awaitsPlacing, moveContainer } from "@/src/cargo/edits";
import { entriesOf } from "@/src/cargo/entry";
import { Button, Choice, ListRow, Notice, Sheet } from "@/src/components/ui";
import { LookBadge } from "@/src/components/verdict/LookBadge";
import { VerdictDetail } from "@/src/components/verdict/VerdictDetail";
import { useEdit } from "@/src/hooks/usePlan";
import { usePro } from "@/src/hooks/usePro";
import { joined, wordContents, wordNumber, wordUnplaced } from "@/src/i18n/wordCargo";
import { judgeSlot } from "@/src/verdict/judgeSlot";
import { lookOfVerdict } from "@/src/verdict/shading";
import { hasSlot } from "@/src/vessel/ship";
import { formatSlot } from "@/src/vessel/slot";
import { PlaceButton } from "./PlaceButton";

/** What stands in a cell, its verdict, and what can be done with it. A 40' cell can hold two 20-footers. */
export function OccupantSheet({ survey, containers, onPickUp, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pro, gate } = usePro();
  const edit = useEdit();
  const [shown, setShown] = useState(
    Math.max(
      0,
      containers.findIndex(({ isDg }) => isDg),
    ),
  );
  const container = containers[shown];
  const cell = cellOf(container);
  const verdict =
    (container.isDg || container.reefer) && hasSlot(survey.ship, cell) && judgeSlot(survey, container, cell);
  const look = verdict && lookOfVerdict(verdict);
  const open = (screen) => navigation.navigate(screen, { containerKey: container.key }, { pop: true });
  const closing = (action) => () => {
    onClose();
    action();
  };

  const buttons = (
    <>
      {awaitsPlacing(container) && <PlaceButton container={container} slot={cell} look={look} onPlace={onClose} />}
      <Button
        grow
        kind={isPlaced(container) ? "primary" : "outline"}
        label={t("bay.pickUp")}
        onPress={closing(() => onPickUp(container))}
        testID="pick-up"
      />
      {isPlaced(container) && look && look !== "green" && (
        <Button
          grow
          icon={pro ? undefined : "lock-closed"}
          label={t("safe.title")}
          onPress={closing(() => gate(() => open("SafeSlots")))}
          testID="safe-slots"
        />
      )}
      <Button
        grow
        label={t("bay.unplace")}
        onPress={closing(() => edit((plan) => moveContainer(plan, container.key, null), t("bay.movedToTray")))}
      />
    </>
  );

  return (
    <Sheet
      title={formatSlot(cell)}
      titleKind="figure"
      badge={look && <LookBadge look={look} testID="slot-look" />}
      footer={buttons}
      onClose={onClose}
      testID="slot-sheet"
    >
      {containers.length > 1 && (
        <Choice
          grow
          kind="mono"
          options={[...containers.keys()]}
          wordOf={(at) => wordNumber(t, containers[at])}
          value={shown}
          onChange={setShown}
        />
      )}
      <ListRow
        title={wordContents(t, container, entriesOf(survey.plan, container.key))}
        subtitle={joined(wordNumber(t, container), `${container.sizeFt}'`, t(`container.types.${container.type}`))}
        onPress={closing(() => open("Container"))}
        testID="open-container"
      />
      {container.unplacedBecause && <Notice text={wordUnplaced(t, container)} />}
      {look === "red" && container.source === "baplie" && survey.plan.lastImport?.marksLq === false && (
        <Notice text={t("findings.noLq")} />
      )}
      {verdict && <VerdictDetail verdict={verdict} container={container} onLeave={onClose} />}
    </Sheet>
  );
}
