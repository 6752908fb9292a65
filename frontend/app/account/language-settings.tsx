import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LanguageList } from "@/components/LanguageList";
import { Page } from "@/components/ui/Page";
import { useUpdateMe } from "@/hooks/me";
import { useFailureToast } from "@/hooks/use-failure-toast";
import { chooseLanguage, useLanguage } from "@/store/preferences";

export function LanguageSettings(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const update = useUpdateMe();
  const onError = useFailureToast();
  const saving = update.isPending ? update.variables.locale : undefined;
  return (
    <Page warm title={t("account.language")}>
      <LanguageList
        value={saving ?? language}
        // The account goes first, so that notifications never stay behind in the old language.
        onChange={(locale) =>
          update
            .mutateAsync({ locale })
            .then(() => chooseLanguage(locale))
            .catch(onError)
        }
      />
    </Page>
  );
}
