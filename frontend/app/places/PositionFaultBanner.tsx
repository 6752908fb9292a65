import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PermissionBanner } from "@/components/PermissionBanner";
import { Banner } from "@/components/ui/Banner";
import type { PositionFault } from "@/services/current-position";

interface PositionFaultBannerProps {
  fault?: PositionFault;
}

export function PositionFaultBanner({ fault }: PositionFaultBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (fault === "denied") return <PermissionBanner message={t("post.place.locationDenied")} />;
  if (fault === "approximate")
    return <PermissionBanner message={t("post.place.locationApproximate")} />;
  return fault ? <Banner message={t("post.place.locationUnavailable")} /> : null;
}
