import type { Message } from "@incotro/domain/chat";
import { hasPhoneNumber, HIDDEN_NUMBER } from "@incotro/domain/phone-masking";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column } from "@/components/ui/Column";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import type { OutboxPhoto } from "@/store/outbox";
import { Bubble } from "./Bubble";
import { deliveryOf } from "./DeliveryMark";

interface StoredMessageProps {
  message: Message;
  mine: boolean;
  booked: boolean;
  onOpenPhoto: (photo: OutboxPhoto) => void;
  onSelect: (message: Message) => void;
}

/** Memoised, since the list draws all of its rows again whenever it scrolls or grows. */
export const StoredMessage = memo(function StoredMessage({
  message,
  mine,
  booked,
  onOpenPhoto,
  onSelect,
}: StoredMessageProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { text, photoUrl } = message;
  const hidesNumber = !booked && (text.includes(HIDDEN_NUMBER) || hasPhoneNumber(text));
  if (!text && !photoUrl) {
    return (
      <Text variant="small" style={[styles.note, mine && styles.mine]}>
        {t("chat.removed")}
      </Text>
    );
  }
  return (
    <Column gap={space.xs}>
      <Bubble
        text={text}
        photo={photoUrl ? { url: photoUrl } : undefined}
        footnote={format.time(message.sentAt)}
        delivery={mine ? deliveryOf(message) : undefined}
        onOpenPhoto={onOpenPhoto}
        onPress={text || !mine ? () => onSelect(message) : undefined}
      />
      {hidesNumber && (
        <Text variant="caption" style={[styles.note, mine && styles.mine]}>
          {t("chat.numberHidden")}
        </Text>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  note: { maxWidth: "84%", paddingBottom: space.xs },
  mine: { alignSelf: "flex-end", textAlign: "right" },
});
