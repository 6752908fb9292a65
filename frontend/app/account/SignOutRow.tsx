import LogOut from "lucide-react-native/icons/log-out";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "@/components/ui/Confirmation";
import { ListRow } from "@/components/ui/ListRow";
import { useHasUnsentWork } from "@/hooks/account-data";
import { useSignOut } from "@/hooks/session";
import { useFailureToast } from "@/hooks/use-failure-toast";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const hasUnsentWork = useHasUnsentWork();
  const onError = useFailureToast();
  const label = t("account.signOut.action");

  async function leave(): Promise<void> {
    const mayLeave =
      !hasUnsentWork ||
      (await confirm({
        title: t("account.signOut.question"),
        message: t("account.signOut.unsent"),
        confirmLabel: label,
        destructive: true,
      }));
    if (mayLeave) signOut.mutate(undefined, { onError });
  }

  return (
    <ListRow icon={LogOut} label={label} trailing={null} busy={signOut.isPending} onPress={leave} />
  );
}
