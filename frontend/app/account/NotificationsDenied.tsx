import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PermissionBanner } from "@/components/PermissionBanner";
import { useAreNotificationsDenied } from "@/hooks/notifications";

export function NotificationsDenied(): ReactElement | null {
  const { t } = useTranslation();
  return useAreNotificationsDenied() ? (
    <PermissionBanner message={t("account.notifications.denied")} />
  ) : null;
}
