import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { readDocForm, toDocForm } from "@/src/cargo/docForm";
import { Button, Field, Screen, Stack, Text } from "@/src/components/ui";
import { DocMatrix } from "@/src/components/vessel/DocMatrix";
import { useSession } from "@/src/hooks/useApp";
import { useForm } from "@/src/hooks/useForm";
import { useEdit, usePlan } from "@/src/hooks/usePlan";
import { usePro } from "@/src/hooks/usePro";
import { wordVesselName } from "@/src/i18n/wordCargo";
import { space } from "@/src/theme/tokens";

export function DocScreen() {
  const { t } = useTranslation();
  const { pro, gate } = usePro();
  const plan = usePlan();
  const edit = useEdit();
  const today = useSession((state) => state.today);
  const form = useForm(() => toDocForm(plan.doc), readDocForm);
  const date = form.result.doc?.validTo;
  const save = () => form.submit(({ doc }) => edit((current) => ({ ...current, doc }), t("common.saved")));
  const footer = pro ? (
    <Button kind="primary" label={t("common.save")} onPress={save} testID="save" />
  ) : (
    <Button icon="lock-closed" label={t("doc.edit")} onPress={() => gate(() => {})} />
  );
  return (
    <Screen fixed overline={wordVesselName(t, plan.vessel)} title={t("rule.doc")} footer={footer}>
      <Stack gap="sm" style={styles.head}>
        <Field
          code
          readOnly={!pro}
          label={t("doc.validTo")}
          placeholder={t("doc.dateFormat")}
          {...form.field("validTo")}
          warning={date < today && t("own.docExpired", { date })}
        />
        <Text kind="small">{t(pro ? "doc.hint" : plan.doc ? "doc.permitted" : "doubt.noDoc.fix")}</Text>
      </Stack>
      <DocMatrix
        holds={plan.vessel.holds}
        permitted={form.draft.permitted}
        onChange={(permitted) => gate(() => form.set({ permitted }))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ head: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
