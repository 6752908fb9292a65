import type { CarrierRoute } from "@incotro/domain/carriers";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Plus from "lucide-react-native/icons/plus";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/ui/Field";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useFormat } from "@/hooks/use-format";
import { laneName, lanesOf, withLane, withoutLane, type Lane } from "./coverage";
import { LaneSheet } from "./LaneSheet";

interface LaneListProps {
  value: CarrierRoute[];
  onChange: (routes: CarrierRoute[]) => void;
  error?: string;
}

export function LaneList({ value: routes, onChange, error }: LaneListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [adding, setAdding] = useState(false);

  function add(lane: Lane): void {
    onChange(withLane(routes, lane));
    setAdding(false);
  }

  return (
    <Field
      label={t("carrier.coverage.routes")}
      hint={t("carrier.coverage.routesHint")}
      error={error}
    >
      <ListGroup>
        {lanesOf(routes).map((lane) => {
          const name = laneName(lane, format);
          return (
            <ListRow
              key={name}
              icon={lane.andBack ? ArrowLeftRight : ArrowRight}
              label={name}
              hint={t(lane.andBack ? "carrier.coverage.andBack" : "carrier.coverage.oneWay")}
              trailing={
                <IconButton
                  icon={Trash2}
                  variant="plain"
                  label={t("common.removeNamed", { name })}
                  onPress={() => onChange(withoutLane(routes, lane))}
                />
              }
            />
          );
        })}
        <ListRow
          icon={Plus}
          label={t("carrier.coverage.addRoute")}
          trailing={null}
          onPress={() => setAdding(true)}
        />
      </ListGroup>
      {adding && <LaneSheet onAdd={add} onClose={() => setAdding(false)} />}
    </Field>
  );
}
