import { isHandover, nextStep } from "@incotro/domain/trip-rules";
import type { Trip } from "@incotro/domain/trips";
import { impactAsync } from "expo-haptics";
import Camera from "lucide-react-native/icons/camera";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PhotoSlots } from "@/components/PhotoSlots";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/hooks/services";
import { useQueuedSteps } from "@/hooks/trips";
import { useTripWords } from "@/hooks/use-trip-words";
import { useUnsavedGuard } from "@/hooks/use-unsaved-guard";
import { queueTripStep, type OutboxPhoto } from "@/store/outbox";

/** A step can't be undone and the button moves on at once, so it rests lest a double tap take two. */
const REST_MS = 1_000;

interface NextStepProps {
  trip: Trip;
}

/** The carrier's one button. Each step goes through the outbox, so it works with no signal. */
export function NextStep({ trip }: NextStepProps): ReactElement {
  const { t } = useTranslation();
  const { photoFiles } = useServices();
  const { statusName } = useTripWords(trip);
  const queued = useQueuedSteps(trip);
  const [photos, setPhotos] = useState<OutboxPhoto[]>([]);
  const [showsPhotos, setShowsPhotos] = useState(false);
  const [isResting, setResting] = useState(false);

  useUnsavedGuard(photos.length > 0);
  const removeUnsent = useEffectEvent(() => {
    for (const { file } of photos) if (file) void photoFiles.remove(file);
  });
  useEffect(() => () => removeUnsent(), []);

  useEffect(() => {
    if (!isResting) return;
    const timer = setTimeout(() => setResting(false), REST_MS);
    return () => clearTimeout(timer);
  }, [isResting]);

  const step = nextStep(queued.at(-1)?.body.status ?? trip.status);
  if (!step)
    return (
      <Text variant="small" center>
        {t("trips.lastStepQueued")}
      </Text>
    );

  const stepButton = (
    <Button
      label={t("trips.markAs", { status: statusName(step) })}
      busy={isResting}
      disabledReason={queued.some(({ refusal }) => refusal) ? t("trips.stepRefused") : undefined}
      onPress={() => {
        void impactAsync();
        queueTripStep({ tripId: trip.id, status: step }, isHandover(step) ? photos : []);
        if (isHandover(step)) setPhotos([]);
        setShowsPhotos(false);
        setResting(true);
      }}
    />
  );

  return (
    <>
      {isHandover(step) && (
        <Button
          variant="ghost"
          compact
          icon={Camera}
          label={
            photos.length > 0
              ? t("trips.photos.ready", { count: photos.length })
              : t("trips.photos.add")
          }
          onPress={() => setShowsPhotos(true)}
        />
      )}
      {stepButton}
      <Sheet
        visible={showsPhotos}
        title={t("trips.photos.add")}
        onClose={() => setShowsPhotos(false)}
        footer={stepButton}
      >
        <Text>{t("trips.photos.why")}</Text>
        <PhotoSlots photos={photos} onChange={setPhotos} />
      </Sheet>
    </>
  );
}
