import { hasProfile } from "@incotro/domain/people";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LanguageList } from "@/components/LanguageList";
import { useUpdateMe } from "@/hooks/me";
import { useSignOut } from "@/hooks/session";
import { chooseLanguage, useLanguage } from "@/store/preferences";
import { finishSetup } from "@/store/session";
import { StepPage } from "./StepPage";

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
    <StepPage
      title={t("signIn.language.title")}
      lead={t("signIn.language.lead")}
      next={{ label: t("common.continue"), busy: update.isPending, onPress: keepLanguage }}
      error={update.error ?? signOut.error}
      onBack={signOut.mutate}
    >
      <LanguageList value={locale} onChange={chooseLanguage} />
    </StepPage>
  );
}
