import { otherSide } from "@incotro/domain/people";
import type { Trip } from "@incotro/domain/trips";
import { useNavigation } from "@react-navigation/native";
import { formatIncompletePhoneNumber } from "libphonenumber-js/min";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Column } from "@/components/ui/Column";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radius, space, TOUCH_TARGET } from "@/constants/theme";
import { useIsCramped } from "@/hooks/use-is-cramped";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { themedStyles } from "@/hooks/use-theme";
import { useTripWords } from "@/hooks/use-trip-words";
import { dial } from "./other-apps";

interface ContactCapsuleProps {
  trip: Trip;
}

export function ContactCapsule({ trip }: ContactCapsuleProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  // The avatar gives way first and then the buttons, to keep the number on one line.
  const isNarrow = useIsNarrow();
  const isCramped = useIsCramped();
  const styles = useStyles();
  const { otherName: name } = useTripWords(trip);
  const { id, phone, displayName } = trip[otherSide(trip.side)];

  const identityStyle = [styles.identity, isCramped ? styles.wholeLine : styles.beside];
  const identity = (
    <>
      {!isNarrow && <Avatar name={displayName && name} onHero />}
      <Column grow gap={0} style={styles.words}>
        <Text variant="strong" color="onHero" numberOfLines={2}>
          {name}
        </Text>
        {phone && (
          <Text variant="small" color="onHeroMuted">
            {formatIncompletePhoneNumber(phone)}
          </Text>
        )}
      </Column>
    </>
  );

  return (
    <Row wrap={isCramped} gap={space.sm} style={styles.capsule}>
      {trip.side === "customer" && displayName ? (
        <Touchable
          onPress={() => navigate("CarrierProfile", { carrierId: id })}
          style={identityStyle}
        >
          {identity}
        </Touchable>
      ) : (
        <View style={identityStyle}>{identity}</View>
      )}
      <IconButton
        variant="hero"
        icon={MessageCircle}
        label={t("trips.message", { name })}
        onPress={() => navigate("Thread", { threadId: trip.threadId }, { pop: true })}
      />
      {phone && (
        <IconButton
          variant="accent"
          icon={Phone}
          label={t("trips.call", { name })}
          onPress={() => dial(phone)}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  capsule: {
    justifyContent: "flex-end",
    padding: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.hero,
  },
  identity: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center" },
  beside: { flex: 1 },
  wholeLine: { width: "100%" },
  words: { paddingLeft: space.md },
}));
