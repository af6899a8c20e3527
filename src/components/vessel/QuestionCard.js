import { useTranslation } from "react-i18next";
import { Badge, Card } from "@/src/components/ui";

export function QuestionCard({ open, ...props }) {
  const { t } = useTranslation();
  return <Card gap="sm" badge={open && <Badge tone="amber" label={t("vessel.toAnswer")} />} {...props} />;
}
