import { coverageChanges, type CarrierProfile } from "@incotro/domain/carriers";
import type { CountyCode } from "@incotro/domain/regions";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { Banner } from "@/components/ui/Banner";
import { MultiPicker } from "@/components/ui/MultiPicker";
import { Page } from "@/components/ui/Page";
import { Picker } from "@/components/ui/Picker";
import { useSaveCoverage } from "@/hooks/carriers";
import { useFormChoice } from "@/hooks/use-form-choice";
import { useFormSaving } from "@/hooks/use-form-saving";
import { useRegionOptions } from "@/hooks/use-region-options";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { LaneList } from "./LaneList";
import { SaveFooter } from "./SaveFooter";
import { useVehicleOptions } from "./use-vehicle-options";
import { WithMyCarrier } from "./WithMyCarrier";

export function CarrierCoverage({
  navigation,
  route,
}: ScreenProps<"CarrierCoverage">): ReactElement {
  const { t } = useTranslation();

  function finish(): void {
    if (route.params?.onboarding) navigation.popTo("Tabs", { screen: "Carrier" });
    else navigation.goBack();
  }

  return (
    <WithMyCarrier title={t("carrier.coverage.title")}>
      {(carrier) => <CoverageForm carrier={carrier} onSaved={finish} />}
    </WithMyCarrier>
  );
}

const wholeCoverage = coverageChanges.required();

/** A new carrier starts with their own county, so that saving at once still brings loads. */
function startingRegions({ county, regions, routes }: CarrierProfile): CarrierProfile["regions"] {
  return county && regions.length + routes.length === 0 ? [county] : regions;
}

interface CoverageFormProps {
  carrier: CarrierProfile;
  onSaved: () => void;
}

function CoverageForm({ carrier, onSaved }: CoverageFormProps): ReactElement {
  const { t } = useTranslation();
  const options = useRegionOptions();
  const vehicleOptions = useVehicleOptions();
  const save = useSaveCoverage();
  const form = useSchemaForm(wholeCoverage, { ...carrier, regions: startingRegions(carrier) });
  const county = useFormChoice(form.control, "county");
  const regions = useFormChoice(form.control, "regions");
  const routes = useFormChoice(form.control, "routes");
  const vehicleTypes = useFormChoice(form.control, "vehicleTypes");
  const submit = useFormSaving(form, save, onSaved);

  // While the tax authority is down, this is the first that we hear of the county.
  function chooseCounty(chosen: CountyCode): void {
    county.onChange(chosen);
    if (regions.value.length + routes.value.length === 0) regions.onChange([chosen]);
  }

  return (
    <Page
      warm
      title={t("carrier.coverage.title")}
      footer={<SaveFooter label={t("common.save")} save={save} onPress={submit} />}
    >
      <Picker
        label={t("carrier.coverage.county")}
        hint={t("carrier.coverage.countyHint")}
        options={options.counties}
        {...county}
        onChange={chooseCounty}
      />
      <MultiPicker
        label={t("carrier.coverage.regions")}
        placeholder={t("carrier.coverage.addRegions")}
        hint={t("carrier.coverage.regionsHint")}
        options={options.regions}
        {...regions}
      />
      {regions.value.includes("RO-B") && !regions.value.includes("RO-IF") && (
        <Banner
          tone="brand"
          message={t("carrier.coverage.ilfov")}
          action={{
            label: t("carrier.coverage.addIlfov"),
            onPress: () => regions.onChange([...regions.value, "RO-IF"]),
          }}
        />
      )}
      <LaneList {...routes} />
      <MultiPicker
        label={t("carrier.coverage.vehicles")}
        hint={t("carrier.coverage.vehiclesHint")}
        options={vehicleOptions}
        {...vehicleTypes}
      />
    </Page>
  );
}
