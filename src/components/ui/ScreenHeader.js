import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "@/src/theme/tokens";
import { IconButton } from "./IconButton";
import { Inline } from "./Inline";
import { Stack } from "./Stack";
import { Text } from "./Text";

export function ScreenHeader({ overline, title, back, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Inline gap="none" style={[styles.header, !back && styles.ofTab]}>
      {back && <IconButton icon="chevron-back" label={t("common.back")} onPress={navigation.goBack} testID="back" />}
      <Stack gap="none" grow>
        {Boolean(overline) && (
          <Text kind="overline" numberOfLines={1}>
            {overline}
          </Text>
        )}
        <Text kind="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
      </Stack>
      {actions}
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, padding: space.xs },
  ofTab: { minHeight: 64, paddingStart: space.lg, paddingEnd: space.lg },
});
