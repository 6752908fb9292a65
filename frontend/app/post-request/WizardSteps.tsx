import { cargoSchema, REQUEST_TYPES } from "@incotro/domain/cargo";
import { routeKm } from "@incotro/domain/places";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceTiles } from "@/components/ui/ChoiceTiles";
import { requestTypeIcons } from "@/constants/icons";
import type { DraftForm } from "@/hooks/drafts";
import { readDetails, type DraftStep } from "@/utils/request-draft";
import { CargoFields } from "./CargoFields";
import { DescriptionFields } from "./DescriptionFields";
import { EstimateCard } from "./EstimateCard";
import { RouteFields, StreetFields } from "./RouteFields";
import { WhenFields } from "./WhenFields";

interface StepProps {
  form: DraftForm;
}

function WhatStep({ form }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { change } = form;
  return (
    <>
      <ChoiceTiles
        label={t("post.type")}
        options={REQUEST_TYPES.map((value) => ({
          value,
          label: t(`terms.requestType.${value}`),
          icon: requestTypeIcons[value],
        }))}
        value={form.draft.type}
        onChange={(type) => change({ type })}
        error={form.errorAt("type")}
      />
      <CargoFields form={form} />
    </>
  );
}

function WhereStep({ form }: StepProps): ReactElement {
  return (
    <>
      <RouteFields form={form} />
      <WhenFields form={form} />
      <StreetFields form={form} />
    </>
  );
}

function DetailsStep({ form }: StepProps): ReactElement {
  const { type, details, pickup, dropoff } = form.draft;
  const { data: cargo } = cargoSchema.safeParse({ type, details: readDetails(details) });
  return (
    <>
      <DescriptionFields form={form} />
      {cargo && pickup && dropoff && (
        <EstimateCard cargo={cargo} distanceKm={routeKm(pickup, dropoff)} />
      )}
    </>
  );
}

export const wizardSteps: Record<DraftStep, ComponentType<StepProps>> = {
  what: WhatStep,
  where: WhereStep,
  details: DetailsStep,
};
