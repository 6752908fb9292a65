import type { CarrierProfile, Verification } from "@incotro/domain/carriers";
import { LIMITS } from "@incotro/domain/limits";
import type { LucideIcon } from "lucide-react-native";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import ShieldX from "lucide-react-native/icons/shield-x";
import { useTranslation } from "react-i18next";
import type { Tone } from "@/constants/theme";

const looks: Record<Verification, { icon: LucideIcon; tone: Tone }> = {
  pending: { icon: Clock, tone: "warning" },
  verified: { icon: BadgeCheck, tone: "success" },
  rejected: { icon: ShieldX, tone: "danger" },
  unavailable: { icon: CloudOff, tone: "warning" },
};

interface VerificationNotice {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

/** How to tell a carrier where the check of their own company stands. */
export function useVerificationNotice({
  verification,
  rejectionReason,
}: CarrierProfile): VerificationNotice {
  const { t } = useTranslation();
  return {
    ...looks[verification],
    title: t(`carrier.check.title.${verification}`),
    message:
      verification === "rejected"
        ? t(`carrier.check.reason.${rejectionReason ?? "not_found"}`)
        : t(`carrier.check.message.${verification}`, { hours: LIMITS.taxRetryHours }),
  };
}
