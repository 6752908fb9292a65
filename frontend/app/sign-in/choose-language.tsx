import { hasProfile } from "@incotro/domain/people";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LanguageList } from "@/components/LanguageList";
import { Button } from "@/components/ui/Button";
import { ErrorBanner } from "@/components/ui/ErrorBanner";
import { Page } from "@/components/ui/Page";
import { useUpdateMe } from "@/hooks/me";
import { useSignOut } from "@/hooks/session";
import { chooseLanguage, useLanguage } from "@/store/preferences";
import { finishSetup } from "@/store/session";
import { StepIntro } from "./StepIntro";

export function ChooseLanguage(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLanguage();
  const update = useUpdateMe();
  const signOut = useSignOut();

  function keepLanguage(): void {
    update.mutate(
      { locale },
      {
        onSuccess: (user) =>
          hasProfile(user) ? finishSetup() : navigation.navigate("FirstProfile"),
      },
    );
  }

  return (
    <Page
      warm
      onBack={signOut.mutate}
      footer={
        <>
          <ErrorBanner error={update.error ?? signOut.error} />
          <Button
            variant="accent"
            label={t("common.continue")}
            busy={update.isPending}
            onPress={keepLanguage}
          />
        </>
      }
    >
      <StepIntro title={t("signIn.language.title")} lead={t("signIn.language.lead")} />
      <LanguageList value={locale} onChange={chooseLanguage} />
    </Page>
  );
}
