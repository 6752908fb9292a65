import { cancelRefusal } from "@incotro/domain/request-rules";
import { callOffRefusal, requestStatusAt } from "@incotro/domain/trip-rules";
import type { Trip } from "@incotro/domain/trips";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CancelSheet } from "@/app/requests/CancelSheet";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { refreshTrip } from "@/hooks/trips";
import { useFormat } from "@/hooks/use-format";
import { useNow } from "@/hooks/use-now";
import { CallOffSheet } from "./CallOffSheet";

interface WaysOutProps {
  trip: Trip;
}

/** Before loading, the carrier can back out; the customer can report a no-show or, until departure, cancel. */
export function WaysOut({ trip }: WaysOutProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const [sheet, setSheet] = useState<"callOff" | "cancel">();
  const { side, status } = trip;
  const refusal = callOffRefusal(trip, side, new Date(now));
  if (status === "cancelled" || refusal === "trip_loaded") return null;

  const request = { id: trip.requestId, status: requestStatusAt(status) };
  const close = (): void => {
    setSheet(undefined);
    refreshTrip(trip.id);
  };

  return (
    <Column>
      <Button
        variant={side === "carrier" ? "dangerSoft" : "secondary"}
        label={t(`trips.callOff.${side}.action`)}
        disabledReason={
          refusal && t("trips.callOff.notBefore", { when: format.moment(trip.noShowFrom) })
        }
        onPress={() => setSheet("callOff")}
      />
      {side === "customer" && !cancelRefusal(request.status) && (
        <Button
          variant="dangerSoft"
          label={t("request.cancel.action")}
          onPress={() => setSheet("cancel")}
        />
      )}
      {sheet === "callOff" && <CallOffSheet trip={trip} onClose={close} />}
      {sheet === "cancel" && <CancelSheet request={request} onClose={close} />}
    </Column>
  );
}
