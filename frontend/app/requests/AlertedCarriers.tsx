import { LIMITS } from "@incotro/domain/limits";
import type { TransportRequest } from "@incotro/domain/requests";
import RadioTower from "lucide-react-native/icons/radio-tower";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { useNow } from "@/hooks/use-now";

interface AlertedCarriersProps {
  request: TransportRequest;
}

/** Shows, before the first offer, that the request has reached somebody. */
export function AlertedCarriers({
  request: { carriersAlerted, urgent, createdAt },
}: AlertedCarriersProps): ReactElement {
  const { t } = useTranslation();
  const minutesWaited = (useNow() - Date.parse(createdAt)) / 60_000;
  const willWiden = urgent && minutesWaited < LIMITS.widerAlertMinutes;
  return (
    <Banner
      tone="success"
      icon={RadioTower}
      title={
        carriersAlerted > 0
          ? t("request.alerted", { count: carriersAlerted })
          : t("request.visible")
      }
      message={
        willWiden ? t("request.widerAlert", { minutes: LIMITS.widerAlertMinutes }) : undefined
      }
    />
  );
}
