import type { Offer, OfferHistoryEntry } from "@incotro/domain/offers";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { radius, space } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { themedStyles } from "@/hooks/use-theme";

interface OfferMoveProps {
  move: OfferHistoryEntry;
  offer: Pick<Offer, "side" | "currency">;
}

/** An offer, counter or agreement, in line with the messages and on its maker's side. */
export function OfferMove({ move, offer }: OfferMoveProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const whose = move.by === offer.side ? "mine" : "theirs";
  return (
    <View accessible style={[styles.move, styles[whose]]}>
      <Text variant="tag" color="textMuted">
        {t(`chat.move.${whose}.${move.kind}`)}
      </Text>
      <Text variant="heading">{format.money(move.price, offer.currency)}</Text>
      {move.note ? (
        <Text variant="small" color="text">
          {move.note}
        </Text>
      ) : null}
      <Text variant="caption" style={styles.time}>
        {format.time(move.at)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  move: {
    minWidth: 168,
    maxWidth: "84%",
    gap: 2,
    paddingHorizontal: 14,
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderWidth: 1,
    borderColor: colors.successBorder,
    borderRadius: radius.row,
    backgroundColor: colors.primarySoft,
  },
  mine: { alignSelf: "flex-end", borderBottomRightRadius: 6 },
  theirs: { alignSelf: "flex-start", borderBottomLeftRadius: 6 },
  time: { alignSelf: "flex-end" },
}));
