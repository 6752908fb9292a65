import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/use-theme";
import { Card } from "./Card";
import { Column } from "./Column";
import { Row } from "./Row";

interface LoadingStateProps {
  rows?: number;
}

const pulse = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

export function LoadingState({ rows = 3 }: LoadingStateProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const keepStill = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.frame, !keepStill && pulse]}
    >
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <Row>
            <View style={styles.tile} />
            <Column grow gap={space.sm}>
              <View style={[styles.line, { width: "70%" }]} />
              <View style={[styles.line, { width: "40%" }]} />
            </Column>
          </Row>
          <View style={styles.line} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { gap: space.md },
  tile: { width: 40, height: 40, borderRadius: radius.control, backgroundColor: colors.border },
  line: { height: 12, borderRadius: radius.full, backgroundColor: colors.border },
}));
