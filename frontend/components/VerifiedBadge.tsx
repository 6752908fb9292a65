import BadgeCheck from "lucide-react-native/icons/badge-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/ui/Pill";

export function VerifiedBadge(): ReactElement {
  const { t } = useTranslation();
  return <Pill tone="success" icon={BadgeCheck} label={t("terms.verification.verified")} />;
}
