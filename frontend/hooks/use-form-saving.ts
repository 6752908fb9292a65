import type { UseMutationResult } from "@tanstack/react-query";
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { useUnsavedGuard } from "@/hooks/use-unsaved-guard";
import { ApiError } from "@/services/api-error";

/**
 * Gives a screen's submit handler. The server's objections go beside their fields, and leaving
 * with unsaved changes asks first.
 */
export function useFormSaving<Values extends FieldValues, Output, Saved>(
  form: UseFormReturn<Values, unknown, Output>,
  save: UseMutationResult<Saved, Error, Output>,
  onSaved: (saved: Saved) => void,
): () => void {
  const { isDirty } = useFormState({ control: form.control });
  useUnsavedGuard(isDirty && (save.isIdle || save.isError));

  function onError(error: Error): void {
    const fields = error instanceof ApiError ? error.fields : undefined;
    for (const [name, message] of Object.entries(fields ?? {})) {
      form.setError(name as FieldPath<Values>, { message });
    }
  }

  const submit = form.handleSubmit((values) =>
    save.mutate(values, { onSuccess: onSaved, onError }),
  );
  return () => {
    if (!save.isPending) void submit();
  };
}
