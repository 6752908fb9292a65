import type { TransportRequest } from "@incotro/domain/requests";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { PagedList } from "@/components/ui/PagedList";
import { useMyCarrier } from "@/hooks/carriers";
import { useEmergencies } from "@/hooks/feeds";
import { useFormat } from "@/hooks/use-format";
import { GroupHeading } from "./GroupHeading";
import { LoadRow } from "./LoadRow";

export function Emergencies({ navigation }: ScreenProps<"Emergencies">): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const emergencies = useEmergencies();
  const county = useMyCarrier().data?.county;

  function groupOf({ pickup }: TransportRequest): string | undefined {
    if (!county) return undefined;
    return pickup.county === county
      ? t("carrier.emergencies.near", { county: format.region(county) })
      : t("carrier.emergencies.elsewhere");
  }

  return (
    <Page scroll={false} title={t("carrier.section.emergencies")}>
      <PagedList
        query={emergencies}
        keyOf={(load) => load.id}
        renderItem={(load, index, loads) => (
          <>
            <GroupHeading item={load} above={loads[index - 1]} groupOf={groupOf} />
            <LoadRow load={load} />
          </>
        )}
        header={
          county === null && (
            <Banner
              message={t("carrier.emergencies.noCounty")}
              action={{
                label: t("common.choose"),
                onPress: () => navigation.navigate("CarrierCoverage"),
              }}
            />
          )
        }
        empty={
          <EmptyState
            icon={Siren}
            title={t("carrier.emergencies.empty.title")}
            message={t("carrier.emergencies.empty.message")}
          />
        }
      />
    </Page>
  );
}
