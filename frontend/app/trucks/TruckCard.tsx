import { threadIdOf } from "@incotro/domain/chat";
import type { EmptyVehicle } from "@incotro/domain/empty-vehicles";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DetourPill } from "@/components/DetourPill";
import { EmptyVehicleSummary } from "@/components/EmptyVehicleSummary";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { IconButton } from "@/components/ui/IconButton";
import { Rating } from "@/components/ui/Rating";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { VerifiedBadge } from "@/components/VerifiedBadge";
import { space } from "@/constants/theme";
import { useMe } from "@/hooks/me";
import { themedStyles, useColors } from "@/hooks/use-theme";

interface TruckCardProps {
  truck: EmptyVehicle & { detourKm?: number };
  /** The main action, beside the message button. */
  children: ReactNode;
}

export function TruckCard({ truck, children }: TruckCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const navigation = useNavigation();
  const me = useMe();
  const { carrier, carrierId } = truck;

  return (
    <Card>
      <EmptyVehicleSummary vehicle={truck} />
      {truck.detourKm !== undefined && <DetourPill km={truck.detourKm} />}
      <Touchable
        onPress={() => navigation.navigate("CarrierProfile", { carrierId, summary: carrier })}
        style={styles.carrier}
      >
        <Column grow gap={space.xs}>
          <Text variant="label">{carrier.companyName}</Text>
          <Row wrap gap={space.sm}>
            {carrier.verified && <VerifiedBadge />}
            <Rating average={carrier.ratingAvg} count={carrier.ratingCount} />
          </Row>
        </Column>
        <ChevronRight size={20} color={colors.borderStrong} />
      </Touchable>
      {carrierId === me.id ? (
        <Text variant="small">{t("errors.own_request")}</Text>
      ) : (
        <Row>
          <IconButton
            icon={MessageCircle}
            label={t("carrier.trucks.message")}
            onPress={() => navigation.navigate("Thread", { threadId: threadIdOf(truck.id, me.id) })}
          />
          <Column grow>{children}</Column>
        </Row>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  carrier: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.inset,
  },
}));
