import { cancelRefusal } from "@incotro/domain/request-rules";
import type { TransportRequest } from "@incotro/domain/requests";
import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import QrCode from "lucide-react-native/icons/qr-code";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SafetyActions } from "@/app/emergency/SafetyActions";
import type { ScreenProps } from "@/app/navigation/routes";
import { OffersSection } from "@/app/offers/OffersSection";
import { PassingTrucks } from "@/app/trucks/PassingTrucks";
import { RequestTicket } from "@/components/RequestTicket";
import { RouteMap } from "@/components/RouteMap";
import { StatusPill } from "@/components/StatusPill";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { IconButton } from "@/components/ui/IconButton";
import { Page } from "@/components/ui/Page";
import { useOutbox } from "@/hooks/outbox";
import { useRequest } from "@/hooks/requests";
import { AlertedCarriers } from "./AlertedCarriers";
import { CancelSheet } from "./CancelSheet";
import { QueuedRequestCard } from "./QueuedRequestCard";
import { RequestUnavailable } from "./RequestUnavailable";
import { ShareSheet } from "./ShareSheet";
import { useRequestLists } from "./use-request-lists";

interface NextMoveProps {
  request: TransportRequest;
}

function NextMove({ request }: NextMoveProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id: requestId, tripId, status, needsNewDates } = request;

  if (status === "open") {
    const edit = (): void => navigate("EditRequest", { requestId });
    if (needsNewDates) return <Button label={t("request.chooseNewDates")} onPress={edit} />;
    return <Button variant="secondary" icon={Pencil} label={t("request.edit")} onPress={edit} />;
  }
  if (tripId)
    return (
      <Button label={t("request.seeTrip")} onPress={() => navigate("TripTracker", { tripId })} />
    );
  return (
    <Button
      label={t("request.postAgain")}
      onPress={() => navigate("PostRequest", { copyOf: request })}
    />
  );
}

interface PublishedRequestProps {
  requestId: string;
}

function PublishedRequest({ requestId }: PublishedRequestProps): ReactElement {
  const { t } = useTranslation();
  const query = useRequest(requestId);
  const [sheet, setSheet] = useState<"share" | "cancel" | null>(null);
  const request = query.data;
  useRequestLists(requestId, !request);
  if (!request) return <RequestUnavailable query={query} />;

  const isOpen = request.status === "open";
  const hasOffers = request.offerCount > 0;
  const awaitsOffers = isOpen && !hasOffers && !request.needsNewDates;

  return (
    <Page
      title={t(`terms.requestType.${request.type}`)}
      action={
        isOpen && (
          <IconButton
            icon={QrCode}
            label={t("request.share.title")}
            onPress={() => setSheet("share")}
          />
        )
      }
      footer={<NextMove request={request} />}
      onRefresh={query.refetch}
    >
      <Column>
        <StatusPill status={request.status} wide />
        {request.needsNewDates && <Banner message={t("request.needsNewDates")} />}
        {awaitsOffers && <AlertedCarriers request={request} />}
      </Column>
      <OffersSection request={request} />
      <RequestTicket request={request} />
      <RouteMap from={request.pickup} to={request.dropoff} />
      {isOpen && request.urgent && <SafetyActions place={request.pickup} />}
      {!request.urgent && <PassingTrucks request={request} />}
      {!cancelRefusal(request.status) && (
        <Button
          variant="dangerSoft"
          label={t("request.cancel.action")}
          onPress={() => setSheet("cancel")}
        />
      )}
      {sheet === "share" && <ShareSheet requestId={requestId} onClose={() => setSheet(null)} />}
      {sheet === "cancel" && <CancelSheet request={request} onClose={() => setSheet(null)} />}
    </Page>
  );
}

/** The customer's own request, from the moment that it enters the outbox. */
export function RequestDetail({ route }: ScreenProps<"RequestDetail">): ReactElement {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const queued = useOutbox("request").find(({ id }) => id === requestId);
  if (!queued) return <PublishedRequest requestId={requestId} />;

  const { type, pickup } = queued.body;
  return (
    <Page title={t("request.title")}>
      <QueuedRequestCard item={queued} />
      {type === "assistance" && <SafetyActions place={pickup} />}
    </Page>
  );
}
