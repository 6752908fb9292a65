import type { Point } from "@incotro/domain/places";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Page } from "@/components/ui/Page";
import { Text } from "@/components/ui/Text";
import { radius, space } from "@/constants/theme";
import { usePlaceName } from "@/hooks/places";
import { useServices } from "@/hooks/services";
import { useCurrentPosition } from "@/hooks/use-current-position";
import { useFieldErrorText } from "@/hooks/use-error-text";
import { themedStyles } from "@/hooks/use-theme";
import { PositionFaultBanner } from "./PositionFaultBanner";

const ALL_OF_ROMANIA = { centre: { lat: 45.9, lng: 25 }, zoom: 6 };
const PIN = { head: 28, stem: 16 };

function closeTo({ lat, lng }: Point): typeof ALL_OF_ROMANIA {
  return { centre: { lat, lng }, zoom: 14 };
}

interface PinPlacerProps {
  title: string;
  startAt: Point | null;
  onPick: (point: Point) => void;
  onBack: () => void;
}

/** The pin stands still while the map moves under it, so no finger hides the spot. */
export function PinPlacer({ title, startAt, onPick, onBack }: PinPlacerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldText = useFieldErrorText();
  const { maps } = useServices();
  const [view, setView] = useState(startAt ? closeTo(startAt) : ALL_OF_ROMANIA);
  const [pin, setPin] = useState(view.centre);
  const { name, outsideEurope } = usePlaceName(pin);
  const position = useCurrentPosition((point) => setView(closeTo(point)));

  const footer = (
    <>
      <Text variant="section" center numberOfLines={1} aria-live="polite">
        {position.isFinding ? t("post.place.finding") : name}
      </Text>
      <Button
        label={t("post.place.usePin")}
        disabledReason={outsideEurope ? fieldText("outside_europe") : undefined}
        onPress={() => onPick(pin)}
      />
    </>
  );

  return (
    <Page
      title={title}
      subtitle={t("post.place.pinHelp")}
      onBack={onBack}
      scroll={false}
      footer={footer}
    >
      <maps.PinMap view={view} onSettle={setPin} />
      <View style={styles.pin}>
        <View style={styles.head} />
        <View style={styles.stem} />
      </View>
      <View style={styles.notice}>
        <PositionFaultBanner fault={position.fault} />
      </View>
      <View style={styles.locate}>
        <IconButton icon={LocateFixed} label={t("post.place.myLocation")} onPress={position.find} />
      </View>
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  pin: {
    position: "absolute",
    bottom: "50%",
    alignSelf: "center",
    alignItems: "center",
    pointerEvents: "none",
  },
  head: {
    width: PIN.head,
    height: PIN.head,
    borderRadius: radius.full,
    borderWidth: 9,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  stem: {
    width: 3,
    height: PIN.stem,
    marginTop: -1,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
  notice: { position: "absolute", top: space.md, left: space.md, right: space.md },
  locate: { position: "absolute", right: space.gutter, bottom: space.gutter },
}));
