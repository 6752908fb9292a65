import Navigation from "lucide-react-native/icons/navigation";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SafetyMenu } from "@/app/account/SafetyMenu";
import type { ScreenProps } from "@/app/navigation/routes";
import { RequestUnavailable } from "@/app/requests/RequestUnavailable";
import { showInMaps } from "@/app/trips/other-apps";
import { RequestTicket } from "@/components/RequestTicket";
import { RouteMap } from "@/components/RouteMap";
import { StatusPill } from "@/components/StatusPill";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Page } from "@/components/ui/Page";
import { Rating } from "@/components/ui/Rating";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { useMyCarrier } from "@/hooks/carriers";
import { refreshFeeds } from "@/hooks/feeds";
import { useRequest } from "@/hooks/requests";
import { useFormat } from "@/hooks/use-format";
import { isRefusal } from "@/services/api-error";
import { LoadActions } from "./LoadActions";

export function LoadDetail({ navigation, route }: ScreenProps<"LoadDetail">): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useRequest(route.params.requestId);
  const load = query.data;
  const carrier = useMyCarrier().data;

  // Carriers who only looked are not told when a load closes, so a feed may still list it.
  const isGone = isRefusal(query.error);
  useEffect(() => {
    if (isGone) refreshFeeds();
  }, [isGone]);
  if (!load || isGone) return <RequestUnavailable query={query} />;

  const age = format.age(load.createdAt);
  const isOpen = load.status === "open";
  return (
    <Page
      title={t(`terms.requestType.${load.type}`)}
      subtitle={
        load.offerCount > 0 ? `${age} · ${t("terms.offers", { count: load.offerCount })}` : age
      }
      footer={
        (isOpen || load.myOffer) && (
          <LoadActions load={load} carrier={carrier} truckDay={route.params.truckDay} />
        )
      }
      action={
        <SafetyMenu
          subject="request"
          subjectId={load.id}
          userId={load.customerId}
          onBlocked={() => navigation.goBack()}
        />
      }
      onRefresh={query.refetch}
    >
      {!isOpen && <StatusPill status={load.status} wide />}
      <RequestTicket request={load} />
      <Column gap={space.sm}>
        <RouteMap from={load.pickup} to={load.dropoff} />
        {load.exactPins ? (
          <Button
            label={t("trips.openInMaps", { place: load.pickup.label })}
            icon={Navigation}
            variant="secondary"
            compact
            onPress={() => showInMaps(load.pickup)}
          />
        ) : (
          <Text variant="caption">{t("carrier.load.approximate")}</Text>
        )}
      </Column>
      <Section title={t("carrier.load.customer")}>
        <Card>
          <Row>
            <Avatar name={load.customer.displayName} />
            <Column grow gap={2}>
              <Text variant="strong">{load.customer.displayName ?? t("common.formerUser")}</Text>
              <Rating average={load.customer.ratingAvg} count={load.customer.ratingCount} />
            </Column>
          </Row>
        </Card>
      </Section>
    </Page>
  );
}
