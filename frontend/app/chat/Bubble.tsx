import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Photo } from "@/components/Photo";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radius, space, TOUCH_TARGET } from "@/constants/theme";
import { themedStyles } from "@/hooks/use-theme";
import type { OutboxPhoto } from "@/store/outbox";
import { DeliveryMark, type Delivery } from "./DeliveryMark";

interface BubbleProps {
  text: string;
  photo?: OutboxPhoto;
  /** The time, or how sending is going. */
  footnote: string;
  /** Only the user's own messages have one. */
  delivery?: Delivery;
  onOpenPhoto: (photo: OutboxPhoto) => void;
  onPress?: () => void;
}

export function Bubble({
  text,
  photo,
  footnote,
  delivery,
  onOpenPhoto,
  onPress,
}: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = (
    <>
      {text ? <Text color={delivery ? "onHero" : "text"}>{text}</Text> : null}
      <Row gap={space.xs} style={styles.footnote}>
        <Text variant="caption" color={delivery ? "onHeroMuted" : "textMuted"}>
          {footnote}
        </Text>
        {delivery && (
          <DeliveryMark
            delivery={delivery}
            color={delivery === "read" ? "accent" : "onHeroMuted"}
          />
        )}
      </Row>
    </>
  );

  return (
    <View
      style={[styles.bubble, delivery ? styles.mine : styles.theirs, photo && styles.withPhoto]}
    >
      {photo && (
        <Touchable aria-label={t("chat.photo")} onPress={() => onOpenPhoto(photo)}>
          <Photo photo={photo} thumbnail style={styles.photo} />
        </Touchable>
      )}
      {onPress ? (
        <Touchable onPress={onPress} onLongPress={onPress} style={styles.words}>
          {words}
        </Touchable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: { maxWidth: "84%", borderRadius: radius.row, overflow: "hidden" },
  mine: { alignSelf: "flex-end", borderBottomRightRadius: 6, backgroundColor: colors.hero },
  theirs: {
    alignSelf: "flex-start",
    borderBottomLeftRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  withPhoto: { width: 240 },
  photo: { width: "100%", height: 180 },
  words: {
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
  footnote: { alignSelf: "flex-end" },
}));
