import type { CountyCode } from "@incotro/domain/regions";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { textGrowth, TOUCH_TARGET, typeScale } from "@/constants/theme";
import { useRegionOptions } from "@/hooks/use-region-options";
import { useColors } from "@/hooks/use-theme";

interface CountyCorrectionProps {
  county: CountyCode;
  onChange: (county: CountyCode) => void;
}

/**
 * Near a county line, the county worked out from a pin is often the wrong one. This floats in its
 * parent's corner, so that nothing moves under a finger when the server's answer brings it.
 */
export function CountyCorrection({ county, onChange }: CountyCorrectionProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { counties } = useRegionOptions();
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.corner}>
        <Text variant="tag" color="primary" maxFontSizeMultiplier={textGrowth.slight}>
          {t("post.place.county")}
        </Text>
        <ChevronDown size={16} color={colors.primary} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t("post.place.county")}
          options={counties}
          picked={[county]}
          onClose={() => setOpen(false)}
          onPick={(corrected) => {
            setOpen(false);
            onChange(corrected);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: "absolute",
    top: (typeScale.overline.lineHeight - TOUCH_TARGET) / 2,
    right: 0,
    height: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
  },
});
