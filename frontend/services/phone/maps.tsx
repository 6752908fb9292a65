import type { Point } from "@incotro/domain/places";
import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from "react-native-maps";
import { useColors, useThemeName } from "@/hooks/use-theme";
import type { Maps, PinMapProps, RoutePreviewProps } from "@/services/maps";

const ROOM_AROUND_ROUTE = 1.8;
const LEAST_SPAN_DEGREES = 0.05;
const RADIANS_PER_DEGREE = Math.PI / 180;

function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

/** A region's latitude lies halfway between its edges, which on a Mercator map is below the middle. */
function middleOf({ latitude, latitudeDelta, longitude }: Region): Point {
  const height = (lat: number): number => Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  const middle = (height(latitude - latitudeDelta / 2) + height(latitude + latitudeDelta / 2)) / 2;
  return { lat: Math.atan(Math.sinh(middle)) / RADIANS_PER_DEGREE, lng: longitude };
}

function PinMap({ view, onSettle }: PinMapProps): ReactElement {
  const map = useRef<MapView>(null);
  useEffect(() => {
    map.current?.animateCamera({ center: toLatLng(view.centre), zoom: view.zoom });
  }, [view]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={useThemeName()}
      initialCamera={{ center: toLatLng(view.centre), zoom: view.zoom, heading: 0, pitch: 0 }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={({ nativeEvent }) => map.current?.animateCamera({ center: nativeEvent.coordinate })}
      onRegionChangeComplete={(region) => onSettle(middleOf(region))}
    />
  );
}

function RoutePreview({ from, to }: RoutePreviewProps): ReactElement {
  const colors = useColors();
  const end = to ?? from;
  const span = (degrees: number): number =>
    Math.max(Math.abs(degrees) * ROOM_AROUND_ROUTE, LEAST_SPAN_DEGREES);

  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={useThemeName()}
      toolbarEnabled={false}
      region={{
        latitude: (from.lat + end.lat) / 2,
        longitude: (from.lng + end.lng) / 2,
        latitudeDelta: span(from.lat - end.lat),
        longitudeDelta: span(from.lng - end.lng),
      }}
    >
      <Marker coordinate={toLatLng(from)} pinColor={colors.accent} />
      {to && <Marker coordinate={toLatLng(to)} pinColor={colors.highlight} />}
      {to && (
        <Polyline
          coordinates={[from, to].map(toLatLng)}
          strokeColor={colors.primary}
          strokeWidth={3}
          geodesic
        />
      )}
    </MapView>
  );
}

export const phoneMaps: Maps = { PinMap, RoutePreview };
