import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { palettes } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

const FIR = "M0-34 9-18H5L13-4H2V2H-2V-4H-13L-5-18H-9Z";
const firs = [
  "translate(26 226)",
  "translate(52 214) scale(.8)",
  "translate(318 222) scale(1.1)",
  "translate(290 226) scale(.75)",
];

/** A truck crossing the mountains towards a pin. Fills its parent, keeping the road in view. */
export function RoadScene(): ReactElement {
  const { primarySoft: sky, successBorder: farRange, surface: cloud } = useColors();
  // The truck and its road keep their paint at night.
  const { hero, heroRaised, accent, highlight, paper, ink, onHeroMuted } = palettes.light;
  return (
    <Svg
      viewBox="0 0 350 320"
      preserveAspectRatio="xMidYMax slice"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={350} height={320} fill={sky} />
      <G stroke={cloud} strokeWidth={16} strokeLinecap="round">
        <Path d="M44 62h58M68 50h18M196 38h44M292 78h30" />
      </G>
      <Path
        d="M-10 190 58 112q8-8 16 0l40 44 48-58q8-9 16 0l74 84 50-46q8-7 16 0l42 44v140H-10Z"
        fill={farRange}
      />
      <Path d="M0 214q60-26 130-8 50-46 122-44 56 2 98 40v118H0Z" fill={accent} />
      <Path
        d="M236 240q50-24 14-42t6-30"
        fill="none"
        stroke={hero}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray="1 8"
      />
      <G transform="translate(258 162)">
        <Path d="M0 0C-12-14-19-23-19-33a19 19 0 0 1 38 0C19-23 12-14 0 0Z" fill={highlight} />
        <Circle cy={-33} r={7} fill={paper} />
      </G>
      <Path d="M0 244q90-24 180-8t170-6v90H0Z" fill={heroRaised} />
      {firs.map((transform) => (
        <Path key={transform} d={FIR} transform={transform} fill={hero} />
      ))}
      <Rect y={268} width={350} height={52} fill={hero} />
      <Path
        d="M6 303h350"
        stroke={accent}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray="20 18"
      />
      <G transform="translate(84 208)">
        <Rect x={2} y={56} width={132} height={12} rx={4} fill={ink} />
        <Rect width={92} height={60} rx={7} fill={paper} />
        <Path
          d="M26 30h38M52 18l12 12-12 12"
          fill="none"
          stroke={hero}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d="M96 20q0-5 5-5h16q5 0 8 5l11 19q2 3 2 7v14q0 4-4 4H96Z" fill={highlight} />
        <Path d="M104 22h13q2 0 3 2l8 14h-24Z" fill={paper} />
        {[24, 114].map((cx) => (
          <Circle
            key={cx}
            cx={cx}
            cy={69}
            r={8.5}
            fill={onHeroMuted}
            stroke={ink}
            strokeWidth={7}
          />
        ))}
      </G>
    </Svg>
  );
}
