import type { ReactElement } from "react";
import { radius, space } from "@/constants/theme";
import { useIsCramped } from "@/hooks/use-is-cramped";
import { themedStyles, useColors } from "@/hooks/use-theme";
import { useTileLayout } from "@/hooks/use-tile-layout";
import { Column } from "./Column";
import { RadioGroup } from "./RadioGroup";
import { Text } from "./Text";
import type { ChoiceProps } from "./types";

export function ChoiceTiles<Value>(props: ChoiceProps<Value>): ReactElement {
  const colors = useColors();
  const tileLayout = useTileLayout();
  const isListed = useIsCramped();
  const styles = useStyles();
  return (
    <RadioGroup {...props} styles={{ ...styles, option: { ...styles.option, ...tileLayout } }}>
      {({ icon: Icon, label, hint }, picked) => (
        <>
          {Icon && <Icon size={26} color={picked ? colors.primary : colors.textMuted} />}
          <Column gap={6} grow={isListed}>
            <Text variant="label" color={picked ? "heading" : "text"} center={!isListed}>
              {label}
            </Text>
            {hint ? (
              <Text variant="caption" center={!isListed}>
                {hint}
              </Text>
            ) : null}
          </Column>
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
