import type { Offer } from "@incotro/domain/offers";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "@/components/ui/Column";
import { Text } from "@/components/ui/Text";
import { radius, space } from "@/constants/theme";
import { useOfferWords } from "@/hooks/use-offer-words";
import { themedStyles } from "@/hooks/use-theme";

interface AmountBoxProps {
  offer: Offer;
}

/** The price on the table, and who named it. */
export function AmountBox({ offer }: AmountBoxProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = useOfferWords(offer);
  const namedBy = offer.history.at(-1)?.by ?? "carrier";
  return (
    <Column center gap={2} style={styles.box}>
      <Text variant="overline" center>
        {t(`offers.priceOf.${namedBy === offer.side ? "you" : namedBy}`)}
      </Text>
      <Text variant="price" center>
        {words.price}
      </Text>
      <Text variant="small" center>
        {words.converted} · {t("offers.withVat")}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    padding: space.lg,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.pageWarm,
  },
}));
