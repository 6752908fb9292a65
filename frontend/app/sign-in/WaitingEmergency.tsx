import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { useIsEmergencyWaiting } from "@/hooks/sign-in";

export function WaitingEmergency(): ReactElement | null {
  const { t } = useTranslation();
  return useIsEmergencyWaiting() ? <Banner message={t("signIn.emergencyWaits")} /> : null;
}
