import { VEHICLE_SERVICES } from "@incotro/domain/cargo";
import { LIMITS } from "@incotro/domain/limits";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Checkbox } from "@/components/ui/Checkbox";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Segmented } from "@/components/ui/Segmented";
import { Stepper } from "@/components/ui/Stepper";
import type { DraftForm } from "@/hooks/drafts";
import { useIsCramped } from "@/hooks/use-is-cramped";
import { DetailInput } from "./DetailInput";
import { ProblemChoice, RoadFields } from "./RoadsideFields";

const SIDES = ["lengthCm", "widthCm", "heightCm"] as const;
const ENDS = ["pickup", "dropoff"] as const;

interface CargoFieldsProps {
  form: DraftForm;
}

function VehicleFields({ form }: CargoFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { changeDetails } = form;
  return (
    <Card>
      <DetailInput form={form} name="make" label={t("post.cargo.make")} autoCapitalize="words" />
      <DetailInput form={form} name="model" label={t("post.cargo.model")} autoCapitalize="words" />
      <Segmented
        label={t("common.cargo.runs")}
        options={[
          { value: true, label: t("common.yes") },
          { value: false, label: t("common.no") },
        ]}
        value={form.draft.details.runs}
        onChange={(runs) => changeDetails({ runs })}
      />
      <Segmented
        label={t("common.cargo.service")}
        options={VEHICLE_SERVICES.map((value) => ({ value, label: t(`terms.service.${value}`) }))}
        value={form.draft.details.service}
        onChange={(service) => changeDetails({ service })}
      />
    </Card>
  );
}

function MoveFields({ form: { draft, changeDetails } }: CargoFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { details } = draft;
  return (
    <Column>
      <Card>
        <Stepper
          label={t("post.cargo.rooms")}
          value={details.rooms}
          min={1}
          max={LIMITS.rooms}
          onChange={(rooms) => changeDetails({ rooms })}
        />
      </Card>
      {ENDS.map((end) => (
        <Card key={end}>
          <Stepper
            label={t(`post.cargo.${end}Floor`)}
            value={details[`${end}Floor`]}
            hint={details[`${end}Floor`] === 0 ? t("common.cargo.groundFloor") : undefined}
            min={LIMITS.lowestFloor}
            max={LIMITS.highestFloor}
            onChange={(floor) => changeDetails({ [`${end}Floor`]: floor })}
          />
          {details[`${end}Floor`] !== 0 && (
            <Checkbox
              label={t(`post.cargo.${end}Lift`)}
              value={details[`${end}Lift`]}
              onChange={(hasLift) => changeDetails({ [`${end}Lift`]: hasLift })}
            />
          )}
        </Card>
      ))}
    </Column>
  );
}

function FreightFields({ form }: CargoFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  return (
    <Card>
      <DetailInput
        form={form}
        name="weightKg"
        label={t("post.cargo.weightKg")}
        inputMode="decimal"
      />
      <Row wrap style={styles.sides}>
        {SIDES.map((side) => (
          <DetailInput
            key={side}
            form={form}
            name={side}
            label={t(`post.cargo.${side}`)}
            inputMode="decimal"
            style={isCramped ? styles.wholeLine : styles.side}
          />
        ))}
      </Row>
      <DetailInput
        form={form}
        name="pallets"
        label={t("common.cargo.pallets")}
        hint={t("post.cargo.palletsHint")}
        inputMode="numeric"
        selectTextOnFocus
      />
    </Card>
  );
}

function AssistanceFields({ form }: CargoFieldsProps): ReactElement {
  return (
    <>
      <ProblemChoice form={form} />
      <RoadFields form={form} />
    </>
  );
}

const fieldsByType = {
  vehicle: VehicleFields,
  move: MoveFields,
  freight: FreightFields,
  assistance: AssistanceFields,
};

export function CargoFields({ form }: CargoFieldsProps): ReactElement | null {
  if (!form.draft.type) return null;
  const Fields = fieldsByType[form.draft.type];
  return <Fields form={form} />;
}

const styles = StyleSheet.create({
  sides: { alignItems: "flex-start" },
  side: { flexGrow: 1, flexBasis: 92 },
  wholeLine: { width: "100%" },
});
