import { LANGUAGES, type Language } from "@incotro/domain/languages";
import { LANGUAGE_NAMES } from "@incotro/locales/language-names";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceList } from "@/components/ui/ChoiceList";

interface LanguageListProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageList(props: LanguageListProps): ReactElement {
  const { t } = useTranslation();
  // The language in use leads, to be in view. The order then holds still under the finger.
  const [order] = useState(() => [...new Set([props.value, ...LANGUAGES])]);
  const options = order.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
  return <ChoiceList label={t("account.language")} hideLabel options={options} {...props} />;
}
