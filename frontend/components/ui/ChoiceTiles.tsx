import type { ReactElement } from "react";
import { radius, space } from "@/constants/theme";
import { themedStyles, useColors } from "@/hooks/use-theme";
import { useTileWidth } from "@/hooks/use-tile-width";
import { RadioGroup } from "./RadioGroup";
import { Text } from "./Text";
import type { ChoiceProps } from "./types";

export function ChoiceTiles<Value>(props: ChoiceProps<Value>): ReactElement {
  const colors = useColors();
  const tileWidth = useTileWidth();
  const styles = useStyles();
  return (
    <RadioGroup {...props} styles={{ ...styles, option: { ...styles.option, ...tileWidth } }}>
      {({ icon: Icon, label, hint }, picked) => (
        <>
          {Icon && <Icon size={26} color={picked ? colors.primary : colors.textMuted} />}
          <Text variant="label" color={picked ? "heading" : "text"} center>
            {label}
          </Text>
          {hint ? (
            <Text variant="caption" center>
              {hint}
            </Text>
          ) : null}
        </>
      )}
    </RadioGroup>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  option: {
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: space.lg,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
  picked: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
