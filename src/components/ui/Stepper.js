import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "./IconButton";
import { Inline } from "./Inline";
import { Text } from "./Text";

export function Stepper({ label, value, onChange, min, max, step = 1, wordOf = String }) {
  const { t } = useTranslation();
  const stepTo = (next) => (next >= min && next <= max ? () => onChange(next) : null);
  return (
    <Inline gap="xs">
      <Text grow>{label}</Text>
      <IconButton kind="inset" icon="remove" label={t("form.less", { label })} onPress={stepTo(value - step)} />
      <Text kind="mono" centred style={styles.value} aria-live="polite">
        {wordOf(value)}
      </Text>
      <IconButton kind="inset" icon="add" label={t("form.more", { label })} onPress={stepTo(value + step)} />
    </Inline>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 40 } });
