import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { confirm } from "@/components/ui/Confirmation";

interface DiscardDraftButtonProps {
  onDiscard: () => void;
}

export function DiscardDraftButton({ onDiscard }: DiscardDraftButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t("common.discard");

  async function ask(): Promise<void> {
    if (await confirm({ title: t("post.draft.discard"), confirmLabel: label, destructive: true }))
      onDiscard();
  }

  return <Button compact variant="ghost" label={label} onPress={ask} />;
}
