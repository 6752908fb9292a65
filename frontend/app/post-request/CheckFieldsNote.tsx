import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/Text";

/** Goes beside the button, since the field at fault may be scrolled out of sight. */
export function CheckFieldsNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="label" color="dangerText" center>
      {t("errors.invalid")}
    </Text>
  );
}
