import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { useServices } from "@/hooks/services";

interface PermissionBannerProps {
  /** What was denied, and how to allow it. */
  message: string;
}

export function PermissionBanner({ message }: PermissionBannerProps): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  return (
    <Banner
      message={message}
      action={openSettings && { label: t("post.openSettings"), onPress: openSettings }}
    />
  );
}
