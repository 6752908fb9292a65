import { LANGUAGES, type Language } from "@incotro/domain/languages";
import { LANGUAGE_NAMES } from "@incotro/locales/language-names";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceList } from "@/components/ui/ChoiceList";

interface LanguageListProps {
  value: Language;
  onChange: (language: Language) => void;
}

const options = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageList(props: LanguageListProps): ReactElement {
  const { t } = useTranslation();
  return <ChoiceList label={t("account.language")} hideLabel options={options} {...props} />;
}
