import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/src/components/ui";

export const LookBadge = memo(function LookBadge({ look, ...props }) {
  const { t } = useTranslation();
  return <Badge tone={look} label={t(`look.${look}`)} {...props} />;
});
