import type { ReactElement } from "react";
import { SvgXml } from "react-native-svg";
import { markSvg } from "@/constants/mark";

interface BrandMarkProps {
  size?: number;
}

export function BrandMark({ size = 40 }: BrandMarkProps): ReactElement {
  return <SvgXml xml={markSvg()} width={size} height={size} />;
}
