import type { Thread } from "@incotro/domain/chat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { CountBadge } from "@/components/ui/CountBadge";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { radius, space } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { useIsCramped } from "@/hooks/use-is-cramped";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useNow } from "@/hooks/use-now";
import { useColors } from "@/hooks/use-theme";
import type { OutboxItem } from "@/store/outbox";
import { DeliveryMark, deliveryOf } from "./DeliveryMark";
import { isSameDay } from "./thread-entries";
import { useThreadTitles } from "./use-thread-titles";

interface ThreadRowProps {
  thread: Thread;
  /** The thread's latest message that has not gone out. */
  unsent?: OutboxItem<"message">;
  onPress: () => void;
}

export function ThreadRow({ thread, unsent, onPress }: ThreadRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const { name, topic, icon: TopicIcon, route } = useThreadTitles(thread);
  const isNarrow = useIsNarrow();
  const isCramped = useIsCramped();
  const lines = isCramped ? 2 : 1;
  const { lastMessage, unreadCount, updatedAt } = thread;
  const when = isSameDay(updatedAt, useNow()) ? format.time(updatedAt) : format.dayOf(updatedAt);

  const latest = unsent?.body ?? lastMessage;
  const wordless = unsent || lastMessage?.photoUrl ? t("chat.photo") : t("chat.removed");
  const preview = latest ? latest.text || wordless : t("chat.noMessages");
  const mine = unsent ?? (lastMessage?.senderId === thread.other.id ? null : lastMessage);
  const booked = t("terms.requestStatus.accepted");
  const bookedPill = thread.booked && <Pill tone="success" label={booked} />;
  const label = [name, topic, route, thread.booked && booked, preview, when]
    .filter(Boolean)
    .join(", ");

  return (
    <Card
      onPress={onPress}
      label={unreadCount > 0 ? t("common.withUnread", { label, unread: unreadCount }) : label}
      style={styles.card}
    >
      <Row gap={space.md}>
        {!isCramped && (
          <View>
            <Avatar name={thread.other.name} size={48} />
            <CountBadge count={unreadCount} />
          </View>
        )}
        <Column grow gap={2}>
          <Row gap={space.sm}>
            <Text variant="strong" numberOfLines={lines} style={styles.fill}>
              {name}
            </Text>
            <Text variant="caption">{when}</Text>
          </Row>
          <Row gap={space.xs}>
            <View>
              <TopicIcon size={14} color={colors.primary} />
            </View>
            <Text variant="tag" color="heading" numberOfLines={lines} style={styles.fill}>
              {route}
            </Text>
            {!isNarrow && bookedPill}
          </Row>
          <Row gap={space.xs}>
            {mine && <DeliveryMark delivery={deliveryOf(mine)} />}
            <Text
              variant={unreadCount > 0 ? "label" : "small"}
              numberOfLines={lines}
              style={styles.fill}
            >
              {preview}
            </Text>
          </Row>
          {isNarrow && bookedPill}
        </Column>
      </Row>
      {isCramped && <CountBadge count={unreadCount} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.row },
  fill: { flex: 1 },
});
