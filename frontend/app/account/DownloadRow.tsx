import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { useDownloadMyData } from "@/hooks/account-data";
import { useFailureToast } from "@/hooks/use-failure-toast";

export function DownloadRow(): ReactElement {
  const { t } = useTranslation();
  const download = useDownloadMyData();
  const onError = useFailureToast();
  return (
    <ListRow
      icon={Download}
      label={t("account.download")}
      trailing={null}
      busy={download.isPending}
      onPress={() => download.mutate(undefined, { onError })}
    />
  );
}
