import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, type TextInput } from "react-native";
import { Column } from "@/components/ui/Column";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { space, textGrowth, TOUCH_TARGET } from "@/constants/theme";
import { usePlaceName } from "@/hooks/places";
import { useFieldErrorText } from "@/hooks/use-error-text";
import type { PickedPlace } from "@/utils/picked-place";
import { CountyCorrection } from "./CountyCorrection";
import { PinPlacer } from "./PinPlacer";
import { PlaceSearch } from "./PlaceSearch";

export interface RouteStopProps {
  label: string;
  place: PickedPlace | null | undefined;
  placeholder?: string;
  error?: string;
  onChange: (place: PickedPlace, typedStreet?: string) => void;
}

export function RouteStop({
  label,
  place = null,
  placeholder,
  error,
  onChange,
}: RouteStopProps): ReactElement {
  const { t } = useTranslation();
  const fieldText = useFieldErrorText();
  const [chooser, setChooser] = useState<"search" | "map" | null>(null);
  const searchField = useRef<TextInput>(null);
  const { name, county, outsideEurope } = usePlaceName(place);
  const problem = outsideEurope ? fieldText("outside_europe") : error;

  const goBack = (): void => setChooser(chooser === "map" ? "search" : null);
  function pick(picked: PickedPlace, typedStreet?: string): void {
    setChooser(null);
    onChange(picked, typedStreet);
  }

  return (
    <Column grow gap={0}>
      <Touchable onPress={() => setChooser("search")} style={styles.stop}>
        <Text variant="overline" maxFontSizeMultiplier={textGrowth.slight}>
          {label}
        </Text>
        <Text variant={name ? "section" : "body"} color={name ? "heading" : "textMuted"}>
          {name ?? placeholder ?? t("post.place.choose")}
        </Text>
        {problem ? (
          <Text role="alert" variant="small" color="dangerText">
            {problem}
          </Text>
        ) : null}
      </Touchable>
      {place && !place.label && county && (
        <CountyCorrection
          county={county}
          onChange={(corrected) => onChange({ ...place, county: corrected })}
        />
      )}
      {chooser && (
        <Modal
          aria-label={label}
          animationType="fade"
          statusBarTranslucent
          navigationBarTranslucent
          // Android opens no keyboard for a field that takes the focus before its dialog shows.
          onShow={() => searchField.current?.focus()}
          onRequestClose={goBack}
        >
          {chooser === "map" ? (
            <PinPlacer title={label} startAt={place} onPick={pick} onBack={goBack} />
          ) : (
            <PlaceSearch
              fieldRef={searchField}
              title={label}
              onPick={pick}
              onOpenMap={() => setChooser("map")}
              onBack={goBack}
            />
          )}
        </Modal>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ stop: { minHeight: TOUCH_TARGET, gap: space.xs } });
