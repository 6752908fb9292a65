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

/** Goes by the pin, since a street line is only as good as its typing. Android offers each maps app installed. */
export function showInMaps({ lat, lng, address, label }: Place): void {
  const pin = `${lat},${lng}`;
  open(
    Platform.OS === "android"
      ? `geo:${pin}?q=${pin}`
      : `https://maps.apple.com/?ll=${pin}&q=${encodeURIComponent(address ?? label)}`,
  );
}
