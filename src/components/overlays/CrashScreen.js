import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, EmptyState, Text } from "@/src/components/ui";
import { useSelect } from "@/src/hooks/usePlan";
import { themed } from "@/src/theme/usePalette";

/** The stores live outside React, so a failed screen loses nothing. */
export function CrashScreen({ error, resetErrorBoundary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const select = useSelect();
  const styles = useStyles();
  const restart = () => {
    select(null);
    navigation.navigate("Tabs", { screen: "Plan" }, { pop: true });
    resetErrorBoundary();
  };
  return (
    <View style={styles.page}>
      <EmptyState icon="warning-outline" text={t("error.crashed")}>
        <Text kind="small" centred>
          {error.message}
        </Text>
        <Button kind="primary" label={t("error.restart")} onPress={restart} />
      </EmptyState>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({ page: { flex: 1, justifyContent: "center", backgroundColor: palette.page } }),
);
