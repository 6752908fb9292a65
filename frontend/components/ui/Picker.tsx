import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OptionSheet } from "./OptionSheet";
import { SelectField, type SelectFieldProps } from "./SelectField";
import type { ChoiceProps } from "./types";

type PickerProps<Value> = ChoiceProps<Value> & Omit<SelectFieldProps, "value" | "onPress">;

export function Picker<Value>({
  options,
  value,
  onChange,
  ...field
}: PickerProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const current = options.find((option) => option.value === value);
  return (
    <>
      <SelectField
        placeholder={t("common.choose")}
        {...field}
        value={current?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={field.label}
          options={options}
          picked={current ? [current.value] : []}
          onPick={(picked) => {
            setOpen(false);
            onChange(picked);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
