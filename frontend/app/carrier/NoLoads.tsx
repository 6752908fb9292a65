import { useNavigation } from "@react-navigation/native";
import Route from "lucide-react-native/icons/route";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";

export function NoLoads(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Route}
      title={t("carrier.forYou.empty.title")}
      message={t("carrier.forYou.empty.message")}
      action={{
        label: t("carrier.forYou.empty.action"),
        onPress: () => navigation.navigate("CarrierCoverage"),
      }}
    />
  );
}
