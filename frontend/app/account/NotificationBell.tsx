import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { useUnreadCounts } from "@/hooks/unread";

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifications } = useUnreadCounts();
  return (
    <IconButton
      icon={Bell}
      variant="hero"
      label={t("account.notifications.title")}
      count={notifications}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
