import type { Trip } from "@incotro/domain/trips";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { space } from "@/constants/theme";
import { useOutboxActions } from "@/hooks/outbox";
import { useQueuedSteps } from "@/hooks/trips";
import { useErrorText } from "@/hooks/use-error-text";
import { confirmDiscard } from "@/hooks/use-unsaved-guard";

interface RefusedStepProps {
  trip: Trip;
}

/** Later steps depend on a refused one, so they are retried or discarded with it. */
export function RefusedStep({ trip }: RefusedStepProps): ReactElement | null {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { retry, discard } = useOutboxActions();
  const queued = useQueuedSteps(trip);
  const refusal = queued.find((step) => step.refusal)?.refusal;
  if (!refusal) return null;

  async function discardAll(): Promise<void> {
    if (await confirmDiscard()) queued.forEach(({ id }) => discard(id));
  }

  return (
    <Column gap={space.sm}>
      <Banner tone="danger" title={t("trips.stepRefused")} message={errorText(refusal.code)} />
      {trip.status !== "cancelled" && (
        <Button
          compact
          variant="secondary"
          label={t("common.retry")}
          onPress={() => queued.forEach(({ id }) => retry(id))}
        />
      )}
      <Button compact variant="ghost" label={t("common.discard")} onPress={discardAll} />
    </Column>
  );
}
