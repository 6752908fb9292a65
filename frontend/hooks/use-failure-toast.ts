import { showToast } from "@/components/ui/Toasts";
import { useErrorText } from "./use-error-text";

/** An `onError` for an action that has no form to show its failure in. */
export function useFailureToast(): (error: unknown) => void {
  const errorText = useErrorText();
  return (error) => showToast({ tone: "danger", title: errorText(error) });
}
