import type { Message } from "@incotro/domain/chat";
import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ColorRole } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import type { OutboxItem } from "@/store/outbox";

const icons = { sending: Clock, refused: CircleAlert, sent: Check, read: CheckCheck };

export type Delivery = keyof typeof icons;

export function deliveryOf(message: Message | OutboxItem<"message">): Delivery {
  if ("queuedAt" in message) return message.refusal ? "refused" : "sending";
  return message.readAt ? "read" : "sent";
}

interface DeliveryMarkProps {
  delivery: Delivery;
  color?: ColorRole;
}

export function DeliveryMark({ delivery, color }: DeliveryMarkProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const Icon = icons[delivery];
  return (
    <View accessible role="img" aria-label={t(`chat.delivery.${delivery}`)}>
      <Icon
        size={14}
        color={colors[color ?? (delivery === "refused" ? "dangerText" : "textMuted")]}
      />
    </View>
  );
}
