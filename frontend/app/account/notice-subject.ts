import type { Notice } from "@incotro/domain/notifications";
import type { LucideIcon } from "lucide-react-native";
import Building from "lucide-react-native/icons/building";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Package from "lucide-react-native/icons/package";
import Tag from "lucide-react-native/icons/tag";
import Truck from "lucide-react-native/icons/truck";
import { openWhenSignedIn as go } from "@/app/navigation/destination";

/** What a notification is about: its icon, and how to open it. */
export function subjectOf(notice: Notice): { icon: LucideIcon; open: () => void } {
  const { threadId, tripId, offerId, requestId } = notice;
  if (threadId) return { icon: MessageCircle, open: () => go("Thread", { threadId }) };
  if (tripId) return { icon: Truck, open: () => go("TripTracker", { tripId }) };
  if (offerId) return { icon: Tag, open: () => go("OfferDetail", { offerId }) };
  if (requestId) return { icon: Package, open: () => go("RequestLink", { requestId }) };
  return { icon: Building, open: () => go("CarrierSettings", undefined) };
}
