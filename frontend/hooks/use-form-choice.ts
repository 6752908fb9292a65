import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from "react-hook-form";
import { useFieldErrorText } from "@/hooks/use-error-text";

interface FormChoice<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

/** One field of a form, as the props of a picker or of any other control that is not typed into. */
export function useFormChoice<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
): FormChoice<FieldPathValue<Values, Name>> {
  const fieldText = useFieldErrorText();
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldText(fieldState.error?.message),
  };
}
