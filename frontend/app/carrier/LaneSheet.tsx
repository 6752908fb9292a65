import { routeSchema } from "@incotro/domain/carriers";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Checkbox } from "@/components/ui/Checkbox";
import { Picker } from "@/components/ui/Picker";
import { Sheet } from "@/components/ui/Sheet";
import { useFormChoice } from "@/hooks/use-form-choice";
import { useRegionOptions } from "@/hooks/use-region-options";
import { useSchemaForm } from "@/hooks/use-schema-form";
import type { Lane } from "./coverage";

interface LaneSheetProps {
  onAdd: (lane: Lane) => void;
  onClose: () => void;
}

export function LaneSheet({ onAdd, onClose }: LaneSheetProps): ReactElement {
  const { t } = useTranslation();
  const { regions } = useRegionOptions();
  const { control, handleSubmit } = useSchemaForm(routeSchema, {});
  const from = useFormChoice(control, "from");
  const to = useFormChoice(control, "to");
  const [andBack, setAndBack] = useState(true);
  const submit = handleSubmit((route) => onAdd({ ...route, andBack }));

  return (
    <Sheet
      visible
      title={t("carrier.coverage.addRoute")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={() => void submit()} />}
    >
      <Picker label={t("carrier.from")} options={regions} {...from} />
      <Picker label={t("carrier.to")} options={regions} {...to} />
      <Checkbox label={t("carrier.coverage.andBack")} value={andBack} onChange={setAndBack} />
    </Sheet>
  );
}
