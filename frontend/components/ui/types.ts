import type { LucideIcon } from "lucide-react-native";

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: LucideIcon;
}

/** What every control that picks one of a few options takes. */
export interface ChoiceProps<Value> {
  label: string;
  /** For a control whose purpose the screen already shows. A screen reader still hears it. */
  hideLabel?: boolean;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

export interface Action {
  label: string;
  onPress: () => void;
}

export interface ToggleProps extends Option<boolean> {
  onChange: (value: boolean) => void;
}
