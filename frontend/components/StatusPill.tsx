import type { OfferStatus } from "@incotro/domain/negotiation";
import type { RequestStatus } from "@incotro/domain/requests";
import type { Trip } from "@incotro/domain/trips";
import CircleDot from "lucide-react-native/icons/circle-dot";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/ui/Pill";
import type { Tone } from "@/constants/theme";

type StatusPillProps = { wide?: boolean } & (
  | { of?: "request"; status: RequestStatus }
  | { of: "offer"; status: OfferStatus }
  | { of: "trip"; status: Trip["status"] }
);

const statusTones: Record<StatusPillProps["status"], Tone> = {
  open: "brand",
  pending: "brand",
  countered: "warning",
  accepted: "success",
  in_progress: "warning",
  departed: "warning",
  loaded: "warning",
  on_the_way: "warning",
  delivered: "success",
  cancelled: "danger",
  declined: "neutral",
  withdrawn: "neutral",
  expired: "neutral",
};

export function StatusPill({ of, status, wide }: StatusPillProps): ReactElement {
  const { t } = useTranslation();
  // Without its dot, a wide "Open" passes for a button.
  const look = { tone: statusTones[status], wide, icon: wide ? CircleDot : undefined };
  if (of === "offer") return <Pill {...look} label={t(`terms.offerStatus.${status}`)} />;
  if (of === "trip") return <Pill {...look} label={t(`terms.tripStatus.${status}`)} />;
  return <Pill {...look} label={t(`terms.requestStatus.${status}`)} />;
}
