import { useTranslation } from "react-i18next";
import { Button, Field, Screen, Text } from "@/src/components/ui";
import { CentreRowCard } from "@/src/components/vessel/CentreRowCard";
import { CoversCard } from "@/src/components/vessel/CoversCard";
import { HoldsCard } from "@/src/components/vessel/HoldsCard";
import { SizeCard } from "@/src/components/vessel/SizeCard";
import { StructureCard } from "@/src/components/vessel/StructureCard";
import { UnseenBaysCard } from "@/src/components/vessel/UnseenBaysCard";
import { useVesselForm } from "@/src/hooks/useVesselForm";

export function VesselScreen({ route }) {
  const { t } = useTranslation();
  const isNew = route.name === "NewVessel";
  const { nameField, save, ...layout } = useVesselForm(isNew);
  const { vessel, open } = layout;
  const label = open.length
    ? t("vessel.saveUnconfirmed", { n: open.length })
    : t(vessel.confirmed ? "common.save" : "vessel.confirm");
  return (
    <Screen
      overline={t("tab.Vessels")}
      title={t(isNew ? "vessel.add" : "vessel.layout")}
      footer={<Button kind={open.length ? "outline" : "primary"} label={label} onPress={save} testID="save" />}
    >
      {!vessel.confirmed && <Text tone="secondary">{t("doubt.layout.fix")}</Text>}
      <Field
        label={t("vessel.name")}
        autoCapitalize="characters"
        autoCorrect={false}
        testID="vessel-name"
        {...nameField}
      />
      {isNew && <SizeCard {...layout} />}
      {open.includes("unseenBays") && <UnseenBaysCard {...layout} />}
      <HoldsCard {...layout} />
      <CoversCard {...layout} />
      <StructureCard kind="accommodation" {...layout} />
      <StructureCard kind="casing" {...layout} />
      <CentreRowCard {...layout} />
      {!isNew && <SizeCard {...layout} />}
    </Screen>
  );
}
