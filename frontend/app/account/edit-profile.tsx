import { profileInput, type AccountChanges } from "@incotro/domain/accounts";
import { countySchema } from "@incotro/domain/regions";
import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import type { ScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/ui/Button";
import { ErrorBanner } from "@/components/ui/ErrorBanner";
import { Page } from "@/components/ui/Page";
import { Picker } from "@/components/ui/Picker";
import { showToast } from "@/components/ui/Toasts";
import { useMe, useUpdateMe } from "@/hooks/me";
import { useFormChoice } from "@/hooks/use-form-choice";
import { useFormSaving } from "@/hooks/use-form-saving";
import { useRegionOptions } from "@/hooks/use-region-options";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { ProfileFields } from "./ProfileFields";

const profileForm = profileInput.extend({ county: countySchema.nullable() });

export function EditProfile({ navigation }: ScreenProps<"EditProfile">): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const update = useUpdateMe();
  const { counties } = useRegionOptions();
  const form = useSchemaForm<z.input<typeof profileForm>, AccountChanges>(profileForm, {
    displayName: me.displayName ?? "",
    phone: me.phone ?? "",
    county: me.county,
  });
  const county = useFormChoice(form.control, "county");
  const save = useFormSaving(form, update, () => {
    showToast({ title: t("account.profile.saved") });
    navigation.goBack();
  });

  return (
    <Page
      warm
      title={t("account.profile.title")}
      footer={
        <>
          <ErrorBanner error={update.error} />
          <Button label={t("common.save")} busy={update.isPending} onPress={save} />
        </>
      }
    >
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
      <Picker
        label={t("account.profile.county")}
        options={[{ value: null, label: t("account.profile.noCounty") }, ...counties]}
        {...county}
      />
    </Page>
  );
}
