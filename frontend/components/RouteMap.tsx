import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius } from "@/constants/theme";
import { useServices } from "@/hooks/services";
import { themedStyles } from "@/hooks/use-theme";
import type { RoutePreviewProps } from "@/services/maps";

/** A picture of the route. It takes no touches, so the page scrolls over it. */
export function RouteMap({ from, to }: RoutePreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { maps } = useServices();
  return (
    <View accessible role="img" aria-label={t("post.place.map")} style={styles.frame}>
      <maps.RoutePreview from={from} to={to} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    height: 176,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    overflow: "hidden",
    pointerEvents: "none",
  },
}));
