import type { EmptyVehicle } from "@incotro/domain/empty-vehicles";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyVehicleSummary } from "@/components/EmptyVehicleSummary";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { themedStyles, useColors } from "@/hooks/use-theme";

interface MyVehicleRowProps {
  vehicle: EmptyVehicle;
  onPress: () => void;
}

export function MyVehicleRow({ vehicle, onPress }: MyVehicleRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <Card onPress={onPress}>
      <EmptyVehicleSummary vehicle={vehicle} />
      {vehicle.status === "active" && (
        <Row style={styles.foot}>
          <Text variant="label" color="primary" style={styles.link}>
            {t("carrier.returns.title")}
          </Text>
          <ChevronRight size={20} color={colors.primary} />
        </Row>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  foot: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.inset },
  link: { flex: 1 },
}));
