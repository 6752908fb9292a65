import { passkeyName, type Passkey } from "@incotro/domain/api/accounts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/ui/Button";
import { confirm } from "@/components/ui/Confirmation";
import { ErrorBanner } from "@/components/ui/ErrorBanner";
import { FormTextField } from "@/components/ui/FormTextField";
import { Sheet } from "@/components/ui/Sheet";
import { useRemovePasskey, useRenamePasskey } from "@/hooks/passkeys";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { confirmDiscard } from "@/hooks/use-unsaved-guard";

const nameForm = z.object({ name: passkeyName });

interface PasskeySheetProps {
  passkey: Passkey;
  onClose: () => void;
}

export function PasskeySheet({ passkey, onClose }: PasskeySheetProps): ReactElement {
  const { t } = useTranslation();
  const rename = useRenamePasskey(passkey.id);
  const remove = useRemovePasskey(passkey.id);
  const { control, handleSubmit, getValues } = useSchemaForm(nameForm, { name: passkey.name });
  const thenClose = { onSuccess: () => onClose() };

  async function askToRemove(): Promise<void> {
    const confirmed = await confirm({
      title: t("account.passkeys.removeQuestion"),
      message: t("account.passkeys.removeEffect"),
      confirmLabel: t("common.remove"),
      destructive: true,
    });
    if (confirmed) remove.mutate(undefined, thenClose);
  }

  async function close(): Promise<void> {
    if (getValues("name") === passkey.name || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={t("account.passkeys.one")}
      onClose={close}
      footer={
        <>
          <Button
            label={t("common.save")}
            busy={rename.isPending}
            onPress={handleSubmit((body) => rename.mutate(body, thenClose))}
          />
          <Button
            variant="dangerSoft"
            label={t("common.remove")}
            busy={remove.isPending}
            onPress={askToRemove}
          />
        </>
      }
    >
      <FormTextField control={control} name="name" label={t("account.passkeys.name")} />
      <ErrorBanner error={remove.error ?? rename.error} />
    </Sheet>
  );
}
