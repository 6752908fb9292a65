import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, type Tone } from "@/constants/theme";
import { useTone } from "@/hooks/use-theme";

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({
  icon: Icon,
  tone = "brand",
  size = 40,
  round,
}: IconTileProps): ReactElement {
  const { fill, text } = useTone(tone);
  return (
    <View
      style={[
        styles.tile,
        round && styles.round,
        { width: size, height: size, backgroundColor: fill },
      ]}
    >
      <Icon size={Math.min(size / 2, 34)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radius.control },
  round: { borderRadius: radius.full },
});
