import { FIELD_HEIGHT, radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/use-theme";

/** The box that text fields, select fields and steppers share. */
export const useFieldStyles = themedStyles((colors) => ({
  box: {
    minHeight: FIELD_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  valid: { borderColor: colors.successText },
  invalid: { borderColor: colors.dangerText },
}));
