import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { Page } from "@/components/ui/Page";
import { QueryView } from "@/components/ui/QueryView";
import { useCarrier } from "@/hooks/carriers";
import { CarrierHeading } from "./CarrierHeading";
import { CarrierRecord } from "./CarrierRecord";
import { RatingBreakdown } from "./RatingBreakdown";

export function PublicProfile({ route }: ScreenProps<"CarrierProfile">): ReactElement {
  const { t } = useTranslation();
  const query = useCarrier(route.params.carrierId);
  return (
    <Page title={t("carrier.settings.title")} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(carrier) => (
          <>
            <CarrierHeading carrier={carrier} />
            <CarrierRecord carrier={carrier} />
            <RatingBreakdown carrier={carrier} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
