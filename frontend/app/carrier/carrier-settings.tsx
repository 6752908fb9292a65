import Building2 from "lucide-react-native/icons/building-2";
import Eye from "lucide-react-native/icons/eye";
import Route from "lucide-react-native/icons/route";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Page } from "@/components/ui/Page";
import { CarrierHeading } from "./CarrierHeading";
import { WithMyCarrier } from "./WithMyCarrier";

export function CarrierSettings({ navigation }: ScreenProps<"CarrierSettings">): ReactElement {
  const { t } = useTranslation();
  const title = t("carrier.settings.title");
  return (
    <WithMyCarrier title={title}>
      {(carrier) => (
        <Page warm title={title}>
          <CarrierHeading carrier={carrier} />
          <ListGroup>
            <ListRow
              icon={Building2}
              label={t("carrier.check.page")}
              hint={t(`terms.verification.${carrier.verification}`)}
              onPress={() => navigation.navigate("CarrierVerification")}
            />
            <ListRow
              icon={Route}
              label={t("carrier.coverage.title")}
              hint={t("carrier.settings.coverageHint")}
              onPress={() => navigation.navigate("CarrierCoverage")}
            />
            <ListRow
              icon={Eye}
              label={t("carrier.settings.public")}
              hint={t("carrier.settings.publicHint")}
              onPress={() => navigation.navigate("CarrierProfile", { carrierId: carrier.userId })}
            />
          </ListGroup>
        </Page>
      )}
    </WithMyCarrier>
  );
}
