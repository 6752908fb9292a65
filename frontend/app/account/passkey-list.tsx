import type { Passkey } from "@incotro/domain/api/accounts";
import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Page } from "@/components/ui/Page";
import { QueryView } from "@/components/ui/QueryView";
import { usePasskeys } from "@/hooks/passkeys";
import { useFormat } from "@/hooks/use-format";
import { AddPasskey } from "./AddPasskey";
import { PasskeySheet } from "./PasskeySheet";

export function PasskeyList(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = usePasskeys();
  const [opened, setOpened] = useState<Passkey>();

  function historyOf({ createdAt, lastUsedAt }: Passkey): string {
    return lastUsedAt
      ? t("account.passkeys.usedOn", { day: format.dayOf(lastUsedAt) })
      : t("account.passkeys.createdOn", { day: format.dayOf(createdAt) });
  }

  return (
    <Page warm title={t("account.passkeys.title")} footer={<AddPasskey />}>
      <QueryView query={query} rows={1}>
        {(passkeys) =>
          passkeys.length === 0 ? (
            <EmptyState
              icon={FingerprintPattern}
              title={t("account.passkeys.emptyTitle")}
              message={t("account.passkeys.pitch")}
            />
          ) : (
            <ListGroup>
              {passkeys.map((passkey) => (
                <ListRow
                  key={passkey.id}
                  icon={FingerprintPattern}
                  label={passkey.name}
                  hint={historyOf(passkey)}
                  onPress={() => setOpened(passkey)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
      {opened && <PasskeySheet passkey={opened} onClose={() => setOpened(undefined)} />}
    </Page>
  );
}
