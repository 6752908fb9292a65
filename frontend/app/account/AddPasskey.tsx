import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PasskeyFailure } from "@/components/PasskeyFailure";
import { Button, type ButtonVariant } from "@/components/ui/Button";
import { showToast } from "@/components/ui/Toasts";
import { useAddPasskey } from "@/hooks/passkeys";

interface AddPasskeyProps {
  variant?: ButtonVariant;
  onAdded?: () => void;
}

export function AddPasskey({ variant, onAdded }: AddPasskeyProps): ReactElement {
  const { t } = useTranslation();
  const add = useAddPasskey();

  function onSuccess(): void {
    showToast({ title: t("account.passkeys.added") });
    onAdded?.();
  }

  return (
    <>
      <PasskeyFailure error={add.error} deviceMessage={t("account.passkeys.notMade")} />
      <Button
        variant={variant}
        label={t("account.passkeys.add")}
        busy={add.isPending}
        onPress={() => add.mutate(undefined, { onSuccess })}
      />
    </>
  );
}
