import { newEmptyVehicle } from "@incotro/domain/empty-vehicles";
import { LIMITS } from "@incotro/domain/limits";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { RouteCard } from "@/app/places/RouteCard";
import { DayField } from "@/components/DayField";
import { FormTextField } from "@/components/ui/FormTextField";
import { Page } from "@/components/ui/Page";
import { Picker } from "@/components/ui/Picker";
import { useMyCarrier } from "@/hooks/carriers";
import { useSaveEmptyVehicle } from "@/hooks/empty-vehicles";
import { useFormChoice } from "@/hooks/use-form-choice";
import { useFormSaving } from "@/hooks/use-form-saving";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { today } from "@/utils/calendar-day";
import type { PickedPlace } from "@/utils/picked-place";
import { SaveFooter } from "./SaveFooter";
import { useVehicleOptions } from "./use-vehicle-options";

export function EmptyVehicleEditor({
  navigation,
  route,
}: ScreenProps<"EmptyVehicleEditor">): ReactElement {
  const { t } = useTranslation();
  const edited = route.params?.vehicle;
  const usualType = useMyCarrier().data?.vehicleTypes[0];
  const vehicleOptions = useVehicleOptions();
  const save = useSaveEmptyVehicle(edited?.id);
  const form = useSchemaForm(
    newEmptyVehicle,
    edited ?? {
      vehicleType: usualType,
      origin: undefined,
      destination: undefined,
      date: today(),
      capacity: "",
      note: "",
    },
  );
  const { control } = form;
  const vehicleType = useFormChoice(control, "vehicleType");
  const origin = useFormChoice(control, "origin");
  const destination = useFormChoice(control, "destination");
  const date = useFormChoice(control, "date");
  const submit = useFormSaving(form, save, ({ id }) => {
    if (edited) navigation.goBack();
    else navigation.replace("EmptyVehicleLoads", { vehicleId: id });
  });

  return (
    <Page
      title={t(edited ? "carrier.vehicles.one" : "carrier.vehicles.post")}
      footer={
        <SaveFooter
          label={t(edited ? "common.save" : "carrier.vehicles.publish")}
          save={save}
          onPress={submit}
        />
      }
    >
      <RouteCard
        from={{
          label: t("carrier.from"),
          place: origin.value as PickedPlace | undefined,
          error: origin.error,
          onChange: origin.onChange,
        }}
        to={{
          label: t("carrier.to"),
          place: destination.value as PickedPlace | undefined,
          error: destination.error,
          onChange: destination.onChange,
        }}
      />
      <DayField label={t("carrier.date")} {...date} />
      <Picker label={t("carrier.vehicles.type")} options={vehicleOptions} {...vehicleType} />
      <FormTextField
        control={control}
        name="capacity"
        label={t("carrier.vehicles.capacity")}
        hint={t("carrier.vehicles.capacityHint")}
      />
      <FormTextField
        control={control}
        name="note"
        label={t("carrier.vehicles.note")}
        hint={t("common.optional")}
        limit={LIMITS.noteLength}
        multiline
      />
    </Page>
  );
}
