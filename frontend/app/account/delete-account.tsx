import CalendarX from "lucide-react-native/icons/calendar-x";
import Star from "lucide-react-native/icons/star";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { confirm } from "@/components/ui/Confirmation";
import { ErrorBanner } from "@/components/ui/ErrorBanner";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Page } from "@/components/ui/Page";
import { showToast } from "@/components/ui/Toasts";
import { useDeleteAccount } from "@/hooks/account-data";
import { useMe } from "@/hooks/me";
import { DownloadRow } from "./DownloadRow";

const effects = [
  { name: "gone", icon: UserRoundX, tone: "danger" },
  { name: "cancelled", icon: CalendarX, tone: "warning" },
  { name: "kept", icon: Star, tone: "neutral" },
] as const;

export function DeleteAccount(): ReactElement {
  const { t } = useTranslation();
  const { email } = useMe();
  const deletion = useDeleteAccount(() => showToast({ title: t("account.deletion.done") }));

  async function askToDelete(): Promise<void> {
    const confirmed = await confirm({
      title: t("account.deletion.question"),
      message: t("account.deletion.effect", { email }),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (confirmed) deletion.mutate();
  }

  return (
    <Page
      warm
      title={t("account.deletion.title")}
      footer={
        <>
          <ErrorBanner error={deletion.error} />
          <Button
            variant="danger"
            label={t("account.deletion.action")}
            busy={deletion.isPending}
            onPress={askToDelete}
          />
        </>
      }
    >
      <ListGroup>
        {effects.map(({ name, ...look }) => (
          <ListRow
            key={name}
            {...look}
            label={t(`account.deletion.${name}`)}
            hint={t(`account.deletion.${name}Hint`)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <DownloadRow />
      </ListGroup>
    </Page>
  );
}
