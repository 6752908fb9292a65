import { LIMITS } from "@incotro/domain/limits";
import { isLiveOffer } from "@incotro/domain/negotiation";
import type { Offer } from "@incotro/domain/offers";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { themedStyles } from "@/hooks/use-theme";

interface OfferHistoryProps {
  offer: Offer;
}

export function OfferHistory({ offer }: OfferHistoryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const isHaggling = offer.rounds > 0 && isLiveOffer(offer.status);
  const left = LIMITS.counterRounds - offer.rounds;
  const newestFirst = [...offer.history].reverse();
  return (
    <Section
      title={t("offers.history")}
      hint={isHaggling ? t("offers.countersLeft", { left }) : undefined}
    >
      <Card>
        <Column role="list" aria-label={t("offers.history")}>
          {newestFirst.map(({ by, kind, price, note, at }, index) => (
            <Column
              key={newestFirst.length - index}
              role="listitem"
              gap={2}
              style={index > 0 && styles.earlier}
            >
              <Row spread wrap gap={space.xs}>
                <Text variant="label">{t(`offers.entry.${kind}`)}</Text>
                <Text variant="strong" color={index === 0 ? "heading" : "textMuted"}>
                  {format.money(price, offer.currency)}
                </Text>
              </Row>
              <Text variant="caption">
                {t(`offers.by.${by === offer.side ? "you" : by}`)} · {format.moment(at)}
              </Text>
              {note ? <Text style={styles.note}>{note}</Text> : null}
            </Column>
          ))}
        </Column>
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  earlier: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.inset },
  note: { marginTop: space.xs },
}));
