import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "@/components/ui/Page";
import { useMyCarrier } from "@/hooks/carriers";
import { useMe } from "@/hooks/me";
import { useReviews } from "@/hooks/reviews";
import { RatingBreakdown } from "./RatingBreakdown";
import { ReviewList } from "./ReviewList";

export function CarrierReviews(): ReactElement {
  const { t } = useTranslation();
  const carrier = useMyCarrier().data;
  const reviews = useReviews(useMe().id, "carrier");
  return (
    <Page scroll={false} title={t("carrier.section.reviews")}>
      <ReviewList
        reviews={reviews}
        header={carrier?.ratingCount ? <RatingBreakdown carrier={carrier} /> : null}
      />
    </Page>
  );
}
