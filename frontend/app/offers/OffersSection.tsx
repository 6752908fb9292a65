import { defaultOfferSort, OFFER_SORTS } from "@incotro/domain/offers";
import type { TransportRequest } from "@incotro/domain/requests";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { QueryView } from "@/components/ui/QueryView";
import { Section } from "@/components/ui/Section";
import { Segmented } from "@/components/ui/Segmented";
import { useOffers } from "@/hooks/offers";
import { OfferRow } from "./OfferRow";

interface OffersSectionProps {
  request: TransportRequest;
}

/** The offers on a customer's request, side by side. Draws nothing until there is one. */
export function OffersSection({ request }: OffersSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const usualSort = defaultOfferSort(request.type);
  const [sort, setSort] = useState(usualSort);
  const offers = useOffers(request.id, sort === usualSort ? undefined : sort);
  const count = request.offerCount;
  if (count === 0 && offers.items.length === 0) return null;

  return (
    <Section title={count > 0 ? t("terms.offers", { count }) : t("offers.listTitle")}>
      {count > 1 && (
        <Segmented
          label={t("offers.sortBy")}
          hideLabel
          options={OFFER_SORTS.map((value) => ({ value, label: t(`offers.sort.${value}`) }))}
          value={sort}
          onChange={setSort}
        />
      )}
      <QueryView query={offers} rows={Math.min(count, 3)}>
        {() =>
          offers.items.map((offer) => (
            <OfferRow
              key={offer.id}
              offer={offer}
              onPress={() => navigation.navigate("OfferDetail", { offerId: offer.id })}
            />
          ))
        }
      </QueryView>
      {offers.hasNextPage && (
        <Button
          variant="ghost"
          label={t("offers.showMore")}
          busy={offers.isFetchingNextPage}
          onPress={() => void offers.fetchNextPage()}
        />
      )}
    </Section>
  );
}
