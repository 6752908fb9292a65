import type { ReactElement } from "react";
import { CheckRow } from "./CheckRow";
import type { ToggleProps } from "./types";

export function Checkbox({ value, onChange, ...option }: ToggleProps): ReactElement {
  return (
    <CheckRow role="checkbox" option={option} checked={value} onPress={() => onChange(!value)} />
  );
}
