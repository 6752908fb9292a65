import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui/FormTextField";

/** The name and phone number of the form in the nearest `FormProvider`. */
export function ProfileFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<{ displayName: string; phone: string }>();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t("account.profile.name")}
        hint={t("account.profile.nameHint")}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus("phone")}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t("account.profile.phone")}
        hint={t("account.profile.phoneHint")}
        autoComplete="tel"
        inputMode="tel"
      />
    </>
  );
}
