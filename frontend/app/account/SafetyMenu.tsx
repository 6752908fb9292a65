import Flag from "lucide-react-native/icons/flag";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { SafetySheet, type SafetyTarget } from "./SafetySheet";

interface SafetyMenuProps extends SafetyTarget {
  variant?: "outline" | "plain" | "hero";
}

export function SafetyMenu({ variant, ...target }: SafetyMenuProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Flag}
        variant={variant}
        label={t(target.userId ? "safety.menu" : `safety.report.${target.subject}`)}
        onPress={() => setOpen(true)}
      />
      {open && <SafetySheet {...target} onClose={() => setOpen(false)} />}
    </>
  );
}
