import type { Problem, RequestType } from "@incotro/domain/cargo";
import type { VehicleType } from "@incotro/domain/carriers";
import type { LucideIcon } from "lucide-react-native";
import BatteryWarning from "lucide-react-native/icons/battery-warning";
import Car from "lucide-react-native/icons/car";
import CircleEllipsis from "lucide-react-native/icons/circle-ellipsis";
import Cog from "lucide-react-native/icons/cog";
import Container from "lucide-react-native/icons/container";
import Disc3 from "lucide-react-native/icons/disc-3";
import Fuel from "lucide-react-native/icons/fuel";
import KeyRound from "lucide-react-native/icons/key-round";
import MountainSnow from "lucide-react-native/icons/mountain-snow";
import Package from "lucide-react-native/icons/package";
import Snowflake from "lucide-react-native/icons/snowflake";
import Sofa from "lucide-react-native/icons/sofa";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Truck from "lucide-react-native/icons/truck";
import Van from "lucide-react-native/icons/van";
import Wrench from "lucide-react-native/icons/wrench";

export const requestTypeIcons: Record<RequestType, LucideIcon> = {
  vehicle: Car,
  move: Sofa,
  freight: Package,
  assistance: Wrench,
};

export const problemIcons: Record<Problem, LucideIcon> = {
  flat_tyre: Disc3,
  battery: BatteryWarning,
  engine: Cog,
  accident: TriangleAlert,
  fuel: Fuel,
  locked_out: KeyRound,
  stuck: MountainSnow,
  other: CircleEllipsis,
};

export const vehicleTypeIcons: Record<VehicleType, LucideIcon> = {
  van: Van,
  box_truck: Truck,
  curtainsider: Truck,
  refrigerated: Snowflake,
  flatbed: Truck,
  tow_truck: Wrench,
  car_transporter: Car,
  semi_trailer: Container,
};
