import { companyInput } from "@incotro/domain/carriers";
import { readTaxId } from "@incotro/domain/tax-id";
import Building2 from "lucide-react-native/icons/building-2";
import Hash from "lucide-react-native/icons/hash";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { Banner } from "@/components/ui/Banner";
import { Column } from "@/components/ui/Column";
import { FormTextField } from "@/components/ui/FormTextField";
import { Page } from "@/components/ui/Page";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { useMyCarrier, useVerifyCompany } from "@/hooks/carriers";
import { useFormSaving } from "@/hooks/use-form-saving";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { SaveFooter } from "./SaveFooter";

export function CarrierOnboarding({ navigation }: ScreenProps<"CarrierOnboarding">): ReactElement {
  const { t } = useTranslation();
  const current = useMyCarrier().data;
  const verify = useVerifyCompany();
  const form = useSchemaForm(companyInput, {
    taxId: current?.taxId ?? "",
    companyName: current?.companyName ?? "",
  });
  const { control } = form;
  const taxId = useWatch({ control, name: "taxId" });
  const submit = useFormSaving(form, verify, () => navigation.replace("CarrierVerification"));

  return (
    <Page
      warm
      footer={<SaveFooter label={t("carrier.company.verify")} save={verify} onPress={submit} />}
    >
      <Column gap={space.sm}>
        <Text role="heading" variant="title">
          {t("carrier.company.title")}
        </Text>
        <Text color="textMuted">{t("carrier.company.message")}</Text>
      </Column>
      {current?.verification === "verified" && (
        <Banner message={t("carrier.company.checkedAgain")} />
      )}
      <FormTextField
        control={control}
        name="taxId"
        label={t("carrier.company.taxId")}
        hint={t("carrier.company.taxIdHint")}
        icon={Hash}
        valid={readTaxId(taxId) !== undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("companyName")}
      />
      <FormTextField
        control={control}
        name="companyName"
        label={t("carrier.company.name")}
        hint={t("carrier.company.nameHint")}
        icon={Building2}
        autoComplete="organization"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </Page>
  );
}
