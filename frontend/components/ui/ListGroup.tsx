import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/use-theme";
import { Card } from "./Card";
import { Section } from "./Section";

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  const card = (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.row,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.inset },
}));
