import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import { Text } from "./Text";

interface AvatarProps {
  /** Null for a former user. */
  name: string | null;
  size?: number;
  onHero?: boolean;
}

function initialsOf(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  return firstLetters.slice(0, 2).join("").toUpperCase();
}

export function Avatar({ name, size = 44, onHero }: AvatarProps): ReactElement {
  const colors = useColors();
  const initials = initialsOf(name ?? "");
  const ink = onHero ? "onHero" : "primary";
  const backgroundColor = onHero ? colors.heroRaised : colors.primarySoft;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <Text
          variant="section"
          color={ink}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <UserRound size={size / 2} color={colors[ink]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radius.full },
});
