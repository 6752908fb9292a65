import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/use-announcement";

interface CheckFieldsNoteProps {
  message?: string;
}

/** Goes beside the button, since the field at fault may be scrolled out of sight. */
export function CheckFieldsNote({ message }: CheckFieldsNoteProps): ReactElement {
  const { t } = useTranslation();
  const note = message ?? t("errors.invalid");
  useAnnouncement(note);
  return (
    <Text variant="label" color="dangerText" center>
      {note}
    </Text>
  );
}
