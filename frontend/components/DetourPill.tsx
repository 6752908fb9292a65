import Split from "lucide-react-native/icons/split";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/ui/Pill";
import { useFormat } from "@/hooks/use-format";

interface DetourPillProps {
  km: number;
}

export function DetourPill({ km }: DetourPillProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const label =
    Math.round(km) === 0 ? t("carrier.noDetour") : t("carrier.detour", { distance: format.km(km) });
  return <Pill tone="brand" icon={Split} label={label} />;
}
