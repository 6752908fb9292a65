import { LIMITS } from "@incotro/domain/limits";
import { editableUntil, newReview, REVIEW_ASPECTS } from "@incotro/domain/reviews";
import type { Trip } from "@incotro/domain/trips";
import { useNavigation } from "@react-navigation/native";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { WaitingPage } from "@/app/carrier/WaitingPage";
import type { ScreenProps } from "@/app/navigation/routes";
import { RingedHeading } from "@/components/RingedHeading";
import { Button } from "@/components/ui/Button";
import { ErrorBanner } from "@/components/ui/ErrorBanner";
import { FormTextField } from "@/components/ui/FormTextField";
import { Page } from "@/components/ui/Page";
import { StarInput } from "@/components/ui/StarInput";
import { Ticket } from "@/components/ui/Ticket";
import { TicketTear } from "@/components/ui/TicketTear";
import { showToast } from "@/components/ui/Toasts";
import { useSaveReview } from "@/hooks/reviews";
import { useTrip } from "@/hooks/trips";
import { useFormSaving } from "@/hooks/use-form-saving";
import { useFormat } from "@/hooks/use-format";
import { useNow } from "@/hooks/use-now";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { useTripWords } from "@/hooks/use-trip-words";

interface TripReviewProps {
  trip: Trip;
}

function TripReview({ trip }: TripReviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const { otherName } = useTripWords(trip);
  const form = useSchemaForm(newReview, trip.myReview ?? { tripId: trip.id, comment: "" });
  const save = useSaveReview(trip);
  const submit = useFormSaving(form, save, () => {
    showToast({ tone: "success", title: t("trips.review.thanks") });
    navigation.goBack();
  });
  const lastEdit = editableUntil(trip.myReview ?? { createdAt: new Date(now) });

  const [overall, ...details] = REVIEW_ASPECTS.map((aspect) => (
    <Controller
      key={aspect}
      control={form.control}
      name={aspect}
      render={({ field, fieldState }) => (
        <StarInput
          label={t(`terms.aspect.${aspect}`)}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error && t("trips.review.starsMissing")}
        />
      )}
    />
  ));

  return (
    <Page
      title={t("trips.review.title")}
      subtitle={format.route(trip.booking.pickup, trip.booking.dropoff)}
      footer={
        <>
          <ErrorBanner error={save.error} />
          <Button
            label={t(trip.myReview ? "common.save" : "trips.review.send")}
            busy={save.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <RingedHeading
        icon={Star}
        size={88}
        variant="heading"
        title={t("trips.review.question", { name: otherName })}
        message={t("trips.review.editableUntil", { when: format.moment(lastEdit.toISOString()) })}
      />
      <Ticket>
        {overall}
        <TicketTear />
        {details}
      </Ticket>
      <FormTextField
        control={form.control}
        name="comment"
        label={t("trips.review.comment")}
        hint={t("trips.review.commentHint")}
        multiline
        limit={LIMITS.commentLength}
      />
    </Page>
  );
}

export function ReviewForm({ route }: ScreenProps<"ReviewForm">): ReactElement {
  const { t } = useTranslation();
  const query = useTrip(route.params.tripId);
  if (!query.data) return <WaitingPage title={t("trips.review.title")} query={query} />;
  return <TripReview key={query.data.id} trip={query.data} />;
}
