import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import House from "lucide-react-native/icons/house";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Plus from "lucide-react-native/icons/plus";
import Truck from "lucide-react-native/icons/truck";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FloatingTabBar } from "@/components/FloatingTabBar";
import { useUnreadCounts } from "@/hooks/unread";

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { messages } = useUnreadCounts();
  const tabs = [
    { key: "Home", label: t("common.tabs.home"), icon: House },
    { key: "Carrier", label: t("common.tabs.carrier"), icon: Truck },
    { key: "PostRequest", label: t("common.tabs.post"), icon: Plus, action: true },
    { key: "Messages", label: t("common.tabs.messages"), icon: MessageCircle, count: messages },
    { key: "Account", label: t("common.tabs.account"), icon: UserRound },
  ];
  return (
    <FloatingTabBar
      tabs={tabs.map((tab) => ({
        ...tab,
        selected: state.routeNames[state.index] === tab.key,
        onPress: () => navigation.navigate(tab.key),
      }))}
    />
  );
}
