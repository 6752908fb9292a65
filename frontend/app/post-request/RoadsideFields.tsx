import { PROBLEMS } from "@incotro/domain/cargo";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ChoiceTiles } from "@/components/ui/ChoiceTiles";
import { Section } from "@/components/ui/Section";
import { problemIcons } from "@/constants/icons";
import type { DraftForm } from "@/hooks/drafts";
import { DetailInput } from "./DetailInput";

interface RoadsideFieldsProps {
  form: DraftForm;
}

export function ProblemChoice({ form }: RoadsideFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("post.cargo.problem")}>
      <ChoiceTiles
        label={t("post.cargo.problem")}
        hideLabel
        options={PROBLEMS.map((value) => ({
          value,
          label: t(`terms.problem.${value}`),
          icon: problemIcons[value],
        }))}
        value={form.draft.details.problem}
        onChange={(problem) => form.changeDetails({ problem })}
        error={form.errorAt("details.problem")}
      />
    </Section>
  );
}

export function RoadFields({ form }: RoadsideFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("post.cargo.onTheRoad")} hint={t("common.optional")}>
      <Card>
        <DetailInput
          form={form}
          name="road"
          label={t("common.cargo.road")}
          placeholder={t("post.cargo.roadExample")}
          autoCapitalize="characters"
        />
        <DetailInput
          form={form}
          name="direction"
          label={t("common.cargo.direction")}
          placeholder={t("post.cargo.directionExample")}
        />
        <DetailInput
          form={form}
          name="kilometre"
          label={t("common.cargo.kilometre")}
          inputMode="decimal"
        />
      </Card>
    </Section>
  );
}
