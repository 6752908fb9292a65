import type { TransportRequest } from "@incotro/domain/requests";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ScreenProps } from "@/app/navigation/routes";
import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { PagedList } from "@/components/ui/PagedList";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { useMyCarrier } from "@/hooks/carriers";
import { useEmergencies } from "@/hooks/feeds";
import { useFormat } from "@/hooks/use-format";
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

  function renderRow(
    load: TransportRequest,
    index: number,
    loads: TransportRequest[],
  ): ReactElement {
    const above = loads[index - 1];
    const startsGroup = groupOf(load) !== (above && groupOf(above));
    return (
      <>
        {startsGroup && (
          <Text role="heading" variant="section" style={above && styles.laterGroup}>
            {groupOf(load)}
          </Text>
        )}
        <LoadRow load={load} />
      </>
    );
  }

  return (
    <Page scroll={false} title={t("carrier.section.emergencies")}>
      <PagedList
        query={emergencies}
        keyOf={(load) => load.id}
        renderItem={renderRow}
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

const styles = StyleSheet.create({ laterGroup: { marginTop: space.md } });
