import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { radius, space } from "@/constants/theme";
import { themedStyles, useColors } from "@/hooks/use-theme";
import { Column } from "./Column";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { Option } from "./types";

interface CheckRowProps {
  role: "radio" | "checkbox";
  option: Omit<Option<unknown>, "value">;
  checked: boolean;
  onPress: () => void;
}

export function CheckRow({
  role,
  option: { label, hint, icon: Icon },
  checked,
  onPress,
}: CheckRowProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={checked} onPress={onPress} style={styles.row}>
      <View style={[styles.mark, role === "radio" && styles.round, checked && styles.checked]}>
        {checked && <Check size={15} strokeWidth={3.5} color={colors.onPrimary} />}
      </View>
      <Column grow gap={0}>
        <Text>{label}</Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </Column>
      {Icon && <Icon size={20} color={colors.textMuted} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.sm,
  },
  mark: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    borderRadius: 7,
  },
  round: { borderRadius: radius.full },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
