import type { CarrierProfile } from "@incotro/domain/carriers";
import Settings2 from "lucide-react-native/icons/settings-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotificationBell } from "@/app/account/NotificationBell";
import { Column } from "@/components/ui/Column";
import { IconButton } from "@/components/ui/IconButton";
import { Rating } from "@/components/ui/Rating";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { VerifiedBadge } from "@/components/VerifiedBadge";
import { space } from "@/constants/theme";

interface DashboardHeaderProps {
  carrier: CarrierProfile;
  onSettings: () => void;
}

export function DashboardHeader({ carrier, onSettings }: DashboardHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap={space.xs}>
      <Row gap={space.sm}>
        <Column grow>
          <Text role="heading" variant="heading" color="onHero" numberOfLines={2}>
            {carrier.companyName}
          </Text>
        </Column>
        <IconButton
          icon={Settings2}
          variant="hero"
          label={t("carrier.settings.title")}
          onPress={onSettings}
        />
        <NotificationBell />
      </Row>
      <Row wrap gap={space.sm}>
        {carrier.verification === "verified" && <VerifiedBadge />}
        <Rating average={carrier.ratingAvg} count={carrier.ratingCount} onHero />
      </Row>
    </Column>
  );
}
