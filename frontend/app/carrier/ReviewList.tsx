import type { Review } from "@incotro/domain/reviews";
import Star from "lucide-react-native/icons/star";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafetyMenu } from "@/app/account/SafetyMenu";
import { ReviewRow } from "@/components/ReviewRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { useMe } from "@/hooks/me";
import type { PagedQuery } from "@/hooks/paged-list";

interface ReviewListProps {
  reviews: PagedQuery<Review>;
  header: ReactNode;
}

export function ReviewList({ reviews, header }: ReviewListProps): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <PagedList
      query={reviews}
      header={header}
      keyOf={(review) => review.id}
      renderItem={(review) => (
        <ReviewRow
          review={review}
          action={
            review.authorId !== me.id && (
              <SafetyMenu subject="review" subjectId={review.id} variant="plain" />
            )
          }
        />
      )}
      empty={
        <EmptyState icon={Star} title={t("common.noReviews")} message={t("carrier.noReviews")} />
      }
    />
  );
}
