import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";

interface GroupHeadingProps<Item> {
  item: Item;
  above: Item | undefined;
  groupOf: (item: Item) => string | undefined;
}

/** Names a list's group over its first row. */
export function GroupHeading<Item>({
  item,
  above,
  groupOf,
}: GroupHeadingProps<Item>): ReactElement | null {
  const group = groupOf(item);
  if (!group || (above && groupOf(above) === group)) return null;
  return (
    <Text role="heading" variant="section" style={above ? styles.later : null}>
      {group}
    </Text>
  );
}

const styles = StyleSheet.create({ later: { marginTop: space.md } });
