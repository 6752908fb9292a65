import type { Thread } from "@incotro/domain/chat";
import type { LucideIcon } from "lucide-react-native";
import Truck from "lucide-react-native/icons/truck";
import { useTranslation } from "react-i18next";
import { routeText } from "@incotro/locales/formats";
import { requestTypeIcons } from "@/constants/icons";

interface ThreadTitles {
  name: string;
  topic: string;
  icon: LucideIcon;
  route: string;
}

/** Who a thread is with and what it is about. */
export function useThreadTitles({ other, subject }: Thread): ThreadTitles {
  const { t } = useTranslation();
  return {
    name: other.name ?? t("common.formerUser"),
    topic: subject.type ? t(`terms.requestType.${subject.type}`) : t("chat.emptyVehicle"),
    icon: subject.type ? requestTypeIcons[subject.type] : Truck,
    route: routeText(subject.from, subject.to),
  };
}
