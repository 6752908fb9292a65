import { otherSide } from "@incotro/domain/people";
import type { Trip } from "@incotro/domain/trips";
import { useNavigation } from "@react-navigation/native";
import { formatIncompletePhoneNumber } from "libphonenumber-js/min";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Column } from "@/components/ui/Column";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radius, space, TOUCH_TARGET } from "@/constants/theme";
import { themedStyles } from "@/hooks/use-theme";
import { useTripWords } from "@/hooks/use-trip-words";
import { dial } from "./other-apps";

/** Below this width the avatar would push the number onto a second line. */
const ROOM_FOR_AVATAR = 360;

interface ContactCapsuleProps {
  trip: Trip;
}

export function ContactCapsule({ trip }: ContactCapsuleProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const styles = useStyles();
  const { otherName: name } = useTripWords(trip);
  const { id, phone, displayName } = trip[otherSide(trip.side)];

  const identity = (
    <>
      {width / fontScale >= ROOM_FOR_AVATAR && <Avatar name={displayName && name} onHero />}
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
    <Row gap={space.sm} style={styles.capsule}>
      {trip.side === "customer" && displayName ? (
        <Touchable
          onPress={() => navigate("CarrierProfile", { carrierId: id })}
          style={styles.identity}
        >
          {identity}
        </Touchable>
      ) : (
        <View style={styles.identity}>{identity}</View>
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
  capsule: { padding: space.md, borderRadius: radius.sheet, backgroundColor: colors.hero },
  identity: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center" },
  words: { paddingLeft: space.md },
}));
