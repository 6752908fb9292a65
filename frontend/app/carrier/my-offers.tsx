import { isLiveOffer } from "@incotro/domain/negotiation";
import type { Offer } from "@incotro/domain/offers";
import HandCoins from "lucide-react-native/icons/hand-coins";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { MyOfferRow } from "@/components/MyOfferRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { PagedList } from "@/components/ui/PagedList";
import { useMyOffers } from "@/hooks/offers";
import { GroupHeading } from "./GroupHeading";

export function MyOffers({ navigation }: ScreenProps<"MyOffers">): ReactElement {
  const { t } = useTranslation();
  const offers = useMyOffers();

  function groupOf({ status }: Offer): string | undefined {
    return isLiveOffer(status) ? undefined : t("carrier.pastOffers");
  }

  return (
    <Page scroll={false} title={t("carrier.section.myOffers")}>
      <PagedList
        query={offers}
        keyOf={(offer) => offer.id}
        renderItem={(offer, index, all) => (
          <>
            <GroupHeading item={offer} above={all[index - 1]} groupOf={groupOf} />
            <MyOfferRow
              offer={offer}
              onPress={() => navigation.navigate("OfferDetail", { offerId: offer.id })}
            />
          </>
        )}
        empty={
          <EmptyState
            icon={HandCoins}
            title={t("carrier.noOffers.title")}
            message={t("carrier.noOffers.message")}
            action={{ label: t("carrier.findLoads"), onPress: () => navigation.replace("ForYou") }}
          />
        }
      />
    </Page>
  );
}
