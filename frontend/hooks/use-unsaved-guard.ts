import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { confirm } from "@/components/ui/Confirmation";
import { i18n } from "@/i18n/load-language";

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t("common.unsaved.title"),
    message: i18n.t("common.unsaved.message"),
    confirmLabel: i18n.t("common.discard"),
    cancelLabel: i18n.t("common.unsaved.keep"),
    destructive: true,
  });
}

/** Asks before the screen closes over changes that aren't saved. */
export function useUnsavedGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });
}
