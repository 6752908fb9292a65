import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/use-format";
import { useColors } from "@/hooks/use-theme";
import { Row } from "./Row";

export const STAR_VALUES = [1, 2, 3, 4, 5];

interface StarShapeProps {
  lit: boolean;
  size: number;
}

export function StarShape({ lit, size }: StarShapeProps): ReactElement {
  const { highlight, borderStrong } = useColors();
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={lit ? highlight : borderStrong}
      fill={lit ? highlight : "none"}
    />
  );
}

interface StarsProps {
  value: number;
  size?: number;
}

export function Stars({ value, size = 16 }: StarsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row
      accessible
      role="img"
      aria-label={t("common.stars", { value: format.number(value) })}
      gap={2}
    >
      {STAR_VALUES.map((star) => (
        <StarShape key={star} lit={star <= Math.round(value)} size={size} />
      ))}
    </Row>
  );
}
