import { selectionAsync } from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space, TOUCH_TARGET } from "@/constants/theme";
import { Field } from "./Field";
import { Row } from "./Row";
import { STAR_VALUES, StarShape } from "./Stars";
import { Touchable } from "./Touchable";
import type { ChoiceProps } from "./types";

export function StarInput({
  value,
  onChange,
  ...frame
}: Omit<ChoiceProps<number>, "options">): ReactElement {
  const { t } = useTranslation();
  return (
    <Field {...frame} style={styles.field}>
      <Row role="radiogroup" aria-label={frame.label} gap={space.xs}>
        {STAR_VALUES.map((star) => (
          <Touchable
            key={star}
            role="radio"
            aria-checked={star === value}
            aria-label={t("common.stars", { value: star })}
            onPress={() => {
              void selectionAsync();
              onChange(star);
            }}
            style={styles.star}
          >
            <StarShape lit={star <= (value ?? 0)} size={34} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2 },
  star: { width: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: "center" },
});
