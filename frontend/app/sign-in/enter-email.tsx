import { emailSchema } from "@incotro/domain/accounts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import type { ScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { useSendCode } from "@/hooks/sign-in";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { StepPage } from "./StepPage";

const emailForm = z.object({ email: emailSchema });

export function EnterEmail({ navigation }: ScreenProps<"EnterEmail">): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(emailForm, { email: "" });
  const sendCode = useSendCode();

  function askForCode(params: { email: string }): void {
    navigation.navigate("EnterCode", params);
  }

  const send = handleSubmit(({ email }) => {
    if (!sendCode.isPending) sendCode.mutate(email, { onSuccess: () => askForCode({ email }) });
  });

  return (
    <StepPage
      title={t("signIn.email.title")}
      lead={t("signIn.email.lead")}
      next={{ label: t("signIn.email.send"), busy: sendCode.isPending, onPress: send }}
      error={sendCode.error}
    >
      <FormTextField
        control={control}
        name="email"
        label={t("signIn.email.label")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => send()}
      />
      <Button
        variant="ghost"
        compact
        label={t("signIn.email.haveCode")}
        onPress={handleSubmit(askForCode)}
      />
    </StepPage>
  );
}
