import type { ReactElement } from "react";
import { View } from "react-native";
import { radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/use-theme";
import { DashedLine } from "./DashedLine";
import { Row } from "./Row";

const NOTCH = 24;

export function TicketTear(): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={space.sm} style={styles.tear}>
      <View style={styles.notch} />
      <DashedLine color="border" />
      <View style={styles.notch} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  tear: { marginHorizontal: -(space.gutter + NOTCH / 2), marginVertical: -space.xs },
  notch: { width: NOTCH, height: NOTCH, borderRadius: radius.full, backgroundColor: colors.page },
}));
