import { zodResolver } from "@hookform/resolvers/zod";
import { toFieldError } from "@incotro/domain/validation";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

/** A form checked by a domain schema. Each error's message is a `FieldError` code. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: toFieldError }),
    defaultValues,
  });
}
