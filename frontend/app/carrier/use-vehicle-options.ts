import { VEHICLE_TYPES, type VehicleType } from "@incotro/domain/carriers";
import { useTranslation } from "react-i18next";
import type { Option } from "@/components/ui/types";
import { vehicleTypeIcons } from "@/constants/icons";

export function useVehicleOptions(): Option<VehicleType>[] {
  const { t } = useTranslation();
  return VEHICLE_TYPES.map((value) => ({
    value,
    icon: vehicleTypeIcons[value],
    label: t(`terms.vehicleType.${value}`),
  }));
}
