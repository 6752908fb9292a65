import { LIMITS } from "@incotro/domain/limits";
import { callOffInput, type Trip } from "@incotro/domain/trips";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ErrorBanner } from "@/components/ui/ErrorBanner";
import { FormTextField } from "@/components/ui/FormTextField";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useCallOffTrip } from "@/hooks/trips";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { confirmDiscard } from "@/hooks/use-unsaved-guard";

interface CallOffSheetProps {
  trip: Trip;
  onClose: () => void;
}

export function CallOffSheet({ trip, onClose }: CallOffSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(callOffInput, { reason: "" });
  const callOff = useCallOffTrip(trip.id);
  const action = t(`trips.callOff.${trip.side}.action`);

  async function leave(): Promise<void> {
    if (!form.getValues("reason") || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={action}
      onClose={leave}
      footer={
        <Button
          variant="danger"
          label={action}
          busy={callOff.isPending}
          onPress={form.handleSubmit((input) => callOff.mutate(input))}
        />
      }
    >
      <Text>{t(`trips.callOff.${trip.side}.effect`)}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label={t("trips.callOff.reason")}
        multiline
        limit={LIMITS.noteLength}
      />
      <ErrorBanner error={callOff.error} />
    </Sheet>
  );
}
