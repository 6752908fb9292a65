import CloudAlert from "lucide-react-native/icons/cloud-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useErrorText } from "@/hooks/use-error-text";
import { useIsOnline } from "@/hooks/use-is-online";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const action = { label: t("common.retry"), onPress: () => void onRetry() };
  return isOnline ? (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={t("common.loadFailed")}
      message={errorText(error)}
      action={action}
    />
  ) : (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title={t("common.offline.title")}
      message={t("common.offline.message")}
      action={action}
    />
  );
}
