import CalendarX from "lucide-react-native/icons/calendar-x";
import PackageSearch from "lucide-react-native/icons/package-search";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ScreenProps } from "@/app/navigation/routes";
import { DetourPill } from "@/components/DetourPill";
import { EmptyVehicleSummary } from "@/components/EmptyVehicleSummary";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { confirm } from "@/components/ui/Confirmation";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorBanner } from "@/components/ui/ErrorBanner";
import { Page } from "@/components/ui/Page";
import { PagedList } from "@/components/ui/PagedList";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { space } from "@/constants/theme";
import { useDeleteEmptyVehicle, useEmptyVehicle } from "@/hooks/empty-vehicles";
import { useReturnLoads } from "@/hooks/feeds";
import { LoadRow } from "./LoadRow";
import { WaitingPage } from "./WaitingPage";

export function EmptyVehicleLoads({
  navigation,
  route,
}: ScreenProps<"EmptyVehicleLoads">): ReactElement {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const query = useEmptyVehicle(vehicleId);
  const loads = useReturnLoads(vehicleId);
  const removal = useDeleteEmptyVehicle();
  const vehicle = query.data;
  if (!vehicle) return <WaitingPage title={t("carrier.vehicles.one")} query={query} />;

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t("carrier.vehicles.delete.title"),
      message: t("carrier.vehicles.delete.message"),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (isSure) removal.mutate(vehicleId, { onSuccess: () => navigation.goBack() });
  }

  const header = (
    <>
      <Card>
        <EmptyVehicleSummary vehicle={vehicle} />
        <Row wrap gap={space.sm}>
          <Button
            label={t("common.edit")}
            icon={Pencil}
            variant="secondary"
            compact
            style={styles.action}
            onPress={() => navigation.navigate("EmptyVehicleEditor", { vehicle })}
          />
          <Button
            label={t("common.delete")}
            icon={Trash2}
            variant="dangerSoft"
            compact
            style={styles.action}
            busy={removal.isPending}
            onPress={() => void remove()}
          />
        </Row>
        <ErrorBanner error={removal.error} />
      </Card>
      <Section title={t("carrier.returns.title")} hint={t("carrier.returns.hint")} />
    </>
  );

  return (
    <Page scroll={false} title={t("carrier.vehicles.one")}>
      <PagedList
        query={loads}
        header={header}
        keyOf={(load) => load.id}
        renderItem={(load) => (
          <LoadRow load={load} truckDay={vehicle.date}>
            <DetourPill km={load.detourKm} />
          </LoadRow>
        )}
        empty={
          vehicle.status === "expired" ? (
            <EmptyState
              icon={CalendarX}
              title={t("carrier.vehicles.expired")}
              message={t("carrier.returns.expired")}
            />
          ) : (
            <EmptyState
              icon={PackageSearch}
              title={t("carrier.returns.empty.title")}
              message={t("carrier.returns.empty.message")}
            />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
