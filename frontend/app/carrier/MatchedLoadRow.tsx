import MapPin from "lucide-react-native/icons/map-pin";
import Route from "lucide-react-native/icons/route";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/ui/Pill";
import type { MatchedLoad } from "@/hooks/feeds";
import { useFormat } from "@/hooks/use-format";
import { laneName } from "./coverage";
import { LoadRow } from "./LoadRow";

interface MatchedLoadRowProps {
  load: MatchedLoad;
}

export function MatchedLoadRow({ load }: MatchedLoadRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { from, to } = load.match;
  const why = to
    ? t("carrier.forYou.byRoute", { route: laneName({ from, to }, format) })
    : t("carrier.forYou.byRegion", { region: format.region(from) });
  return (
    <LoadRow load={load}>
      <Pill tone="brand" icon={to ? Route : MapPin} label={why} />
    </LoadRow>
  );
}
