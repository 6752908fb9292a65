import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SafetyMenu } from "@/app/account/SafetyMenu";
import type { ScreenProps } from "@/app/navigation/routes";
import { Page } from "@/components/ui/Page";
import { QueryView } from "@/components/ui/QueryView";
import { Section } from "@/components/ui/Section";
import { useCarrier } from "@/hooks/carriers";
import { useMe } from "@/hooks/me";
import { useReviews } from "@/hooks/reviews";
import { CarrierHeading } from "./CarrierHeading";
import { CarrierRecord } from "./CarrierRecord";
import { RatingBreakdown } from "./RatingBreakdown";
import { ReviewList } from "./ReviewList";
import { WaitingPage } from "./WaitingPage";

export function PublicProfile({ navigation, route }: ScreenProps<"CarrierProfile">): ReactElement {
  const { t } = useTranslation();
  const { carrierId, summary } = route.params;
  const isMine = useMe().id === carrierId;
  const query = useCarrier(carrierId);
  const reviews = useReviews(carrierId, "carrier");
  const carrier = query.data ?? (query.error ? undefined : summary);
  const title = t("carrier.settings.title");
  if (!carrier) return <WaitingPage title={title} query={query} />;

  return (
    <Page
      scroll={false}
      title={title}
      action={
        !isMine && (
          <SafetyMenu
            subject="profile"
            subjectId={carrierId}
            userId={carrierId}
            onBlocked={() => navigation.goBack()}
          />
        )
      }
    >
      <ReviewList
        reviews={reviews}
        header={
          <>
            <CarrierHeading carrier={carrier} />
            <QueryView query={query}>
              {(profile) => (
                <>
                  <CarrierRecord carrier={profile} />
                  <Section title={t("carrier.section.reviews")}>
                    <RatingBreakdown carrier={profile} />
                  </Section>
                </>
              )}
            </QueryView>
          </>
        }
      />
    </Page>
  );
}
