import { LIMITS } from "@incotro/domain/limits";
import type { TransportRequest } from "@incotro/domain/requests";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ErrorBanner } from "@/components/ui/ErrorBanner";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useCancelRequest } from "@/hooks/requests";
import { useFieldErrorText } from "@/hooks/use-error-text";
import { isRefusal } from "@/services/api-error";

interface CancelSheetProps {
  request: Pick<TransportRequest, "id" | "status">;
  onClose: () => void;
}

export function CancelSheet({ request, onClose }: CancelSheetProps): ReactElement {
  const { t } = useTranslation();
  const fieldText = useFieldErrorText();
  const cancel = useCancelRequest(request.id);
  const [reason, setReason] = useState("");
  const isBooked = request.status === "accepted";

  return (
    <Sheet
      visible
      title={t("request.cancel.question")}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="danger"
            label={t("request.cancel.action")}
            busy={cancel.isPending}
            onPress={() => cancel.mutate(reason, { onSuccess: onClose })}
          />
          <Button variant="ghost" label={t("request.cancel.keep")} onPress={onClose} />
        </>
      }
    >
      <Text>{t(isBooked ? "request.cancel.booked" : "request.cancel.open")}</Text>
      {isBooked && (
        <TextField
          label={t("request.cancel.reason")}
          hint={t("common.optional")}
          multiline
          limit={LIMITS.noteLength}
          value={reason}
          onChangeText={setReason}
          error={isRefusal(cancel.error) ? fieldText(cancel.error.fields?.reason) : undefined}
        />
      )}
      <ErrorBanner error={cancel.error} />
    </Sheet>
  );
}
