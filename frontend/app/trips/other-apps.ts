import type { Place } from "@incotro/domain/places";
import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { showToast } from "@/components/ui/Toasts";
import { i18n } from "@/i18n/load-language";

function open(url: string): void {
  openURL(url).catch(() => showToast({ tone: "danger", title: i18n.t("trips.noApp") }));
}

export function dial(phone: string): void {
  open(`tel:${phone}`);
}

/** Goes by the pin where one was placed, since a street line is only as good as its typing. */
export function showInMaps({ lat, lng, address, label, pinIsTownCentre }: Place): void {
  const pin = `${lat},${lng}`;
  const name = encodeURIComponent(address ? `${address}, ${label}` : label);
  open(
    Platform.OS === "android"
      ? `geo:${pin}?q=${pinIsTownCentre ? name : pin}`
      : `https://maps.apple.com/?${pinIsTownCentre ? "sll" : "ll"}=${pin}&q=${name}`,
  );
}
