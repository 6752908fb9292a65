import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { space } from "@/constants/theme";
import { Chip } from "./Chip";
import { Column } from "./Column";
import { OptionSheet } from "./OptionSheet";
import { Row } from "./Row";
import { SelectField, type SelectFieldProps } from "./SelectField";
import type { Option } from "./types";

interface MultiPickerProps<Value> extends Omit<SelectFieldProps, "value" | "onPress"> {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiPicker<Value>({
  options,
  value,
  onChange,
  ...field
}: MultiPickerProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  function toggle(toggled: Value): void {
    onChange(
      value.includes(toggled) ? value.filter((each) => each !== toggled) : [...value, toggled],
    );
  }

  return (
    <Column gap={space.sm}>
      <SelectField placeholder={t("common.choose")} {...field} onPress={() => setOpen(true)} />
      {value.length > 0 && (
        <Row wrap gap={space.sm}>
          {options
            .filter((option) => value.includes(option.value))
            .map((option) => (
              <Chip
                key={String(option.value)}
                label={option.label}
                removable
                onPress={() => toggle(option.value)}
              />
            ))}
        </Row>
      )}
      {open && (
        <OptionSheet
          multiple
          title={field.label}
          options={options}
          picked={value}
          onPick={toggle}
          onClose={() => setOpen(false)}
        />
      )}
    </Column>
  );
}
