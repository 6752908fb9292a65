import type { ReactElement } from "react";
import { radius, space, TOUCH_TARGET } from "@/constants/theme";
import { useIsCramped } from "@/hooks/use-is-cramped";
import { themedStyles } from "@/hooks/use-theme";
import { RadioGroup } from "./RadioGroup";
import { Text } from "./Text";
import type { ChoiceProps } from "./types";

export function Segmented<Value>(props: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const flexWrap = useIsCramped() ? "wrap" : "nowrap";
  return (
    <RadioGroup {...props} styles={{ ...styles, group: { ...styles.group, flexWrap } }}>
      {({ label }, picked) => (
        <Text variant="label" color={picked ? "onPrimary" : "textMuted"} center>
          {label}
        </Text>
      )}
    </RadioGroup>
  );
}

const useStyles = themedStyles((colors) => ({
  group: {
    flexDirection: "row",
    padding: space.xs,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  picked: { backgroundColor: colors.primary },
}));
