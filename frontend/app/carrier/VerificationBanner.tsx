import type { CarrierProfile } from "@incotro/domain/carriers";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { useVerificationNotice } from "./verification";

interface VerificationBannerProps {
  carrier: CarrierProfile;
}

export function VerificationBanner({ carrier }: VerificationBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notice = useVerificationNotice(carrier);
  const retry = {
    label: t("common.retry"),
    onPress: () => navigation.navigate("CarrierOnboarding"),
  };
  return <Banner {...notice} action={carrier.verification === "rejected" ? retry : undefined} />;
}
