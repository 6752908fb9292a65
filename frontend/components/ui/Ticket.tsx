import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/use-theme";

interface TicketProps {
  children: ReactNode;
}

/** A card without a shadow, so that a `TicketTear` can cut notches in the page's colour. */
export function Ticket({ children }: TicketProps): ReactElement {
  const styles = useStyles();
  return <View style={styles.ticket}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  ticket: {
    gap: space.lg,
    padding: space.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
