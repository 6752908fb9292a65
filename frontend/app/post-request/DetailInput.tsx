import type { ReactElement } from "react";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import type { DraftForm } from "@/hooks/drafts";
import type { TypedNumber, TypedWords } from "@/utils/request-draft";

interface DetailInputProps extends TextFieldProps {
  form: DraftForm;
  name: TypedNumber | TypedWords;
}

export function DetailInput({ form, name, ...field }: DetailInputProps): ReactElement {
  return (
    <TextField
      value={form.draft.details[name]}
      onChangeText={(typed) => form.changeDetails({ [name]: typed })}
      error={form.errorAt(`details.${name}`)}
      autoCorrect={false}
      {...field}
    />
  );
}
