import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, type Tone } from "@/constants/theme";
import { useTone } from "@/hooks/use-theme";

interface RingedIconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

const rings = [
  { scale: 1, opacity: 0.07 },
  { scale: 0.79, opacity: 0.12 },
  { scale: 0.58, opacity: 1 },
];

export function RingedIcon({
  icon: Icon,
  tone = "brand",
  size = 148,
}: RingedIconProps): ReactElement {
  const { fill, text } = useTone(tone);
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {rings.map(({ scale, opacity }) => (
        <View
          key={scale}
          style={[
            styles.ring,
            { width: size * scale, height: size * scale, opacity, backgroundColor: text },
          ]}
        />
      ))}
      <View>
        <Icon size={size * 0.27} strokeWidth={2.25} color={fill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", borderRadius: radius.full },
});
