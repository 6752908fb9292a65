import { LIMITS } from "@incotro/domain/limits";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Page } from "@/components/ui/Page";
import { QueryView } from "@/components/ui/QueryView";
import { TextField } from "@/components/ui/TextField";
import { usePlaceSearch } from "@/hooks/places";
import { useCurrentPosition } from "@/hooks/use-current-position";
import { useFormat } from "@/hooks/use-format";
import { useIsOnline } from "@/hooks/use-is-online";
import { coordinatesOf, streetIn, type PickedPlace } from "@/utils/picked-place";
import { PositionFaultBanner } from "./PositionFaultBanner";

interface PlaceSearchProps {
  title: string;
  fieldRef: Ref<TextInput>;
  onPick: (place: PickedPlace, typedStreet?: string) => void;
  onOpenMap: () => void;
  onBack: () => void;
}

export function PlaceSearch({
  title,
  fieldRef,
  onPick,
  onOpenMap,
  onBack,
}: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const [typed, setTyped] = useState("");
  const search = usePlaceSearch(typed);
  const position = useCurrentPosition(onPick);

  return (
    <Page title={title} onBack={onBack}>
      <TextField
        ref={fieldRef}
        label={t("post.place.search")}
        icon={Search}
        value={typed}
        onChangeText={setTyped}
        maxLength={LIMITS.searchLength}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {!isOnline && <Banner message={t("post.place.searchOffline")} />}
      {isOnline && typed.trim() ? (
        <QueryView query={search}>
          {(places) =>
            places.length === 0 ? (
              <EmptyState
                icon={SearchX}
                title={t("post.place.notFound")}
                message={t("post.place.notFoundHelp")}
                action={{ label: t("post.place.onMap"), onPress: onOpenMap }}
              />
            ) : (
              <ListGroup>
                {places.map((place) => (
                  <ListRow
                    key={`${place.label} ${coordinatesOf(place)}`}
                    icon={MapPin}
                    label={place.label}
                    hint={format.region(place.county ?? place.country)}
                    onPress={() => onPick(place, streetIn(typed, place))}
                  />
                ))}
              </ListGroup>
            )
          }
        </QueryView>
      ) : (
        <>
          <PositionFaultBanner fault={position.fault} />
          <ListGroup>
            <ListRow
              icon={LocateFixed}
              label={t(position.isFinding ? "post.place.finding" : "post.place.myLocation")}
              onPress={position.find}
            />
            <ListRow icon={MapIcon} label={t("post.place.onMap")} onPress={onOpenMap} />
          </ListGroup>
        </>
      )}
    </Page>
  );
}
