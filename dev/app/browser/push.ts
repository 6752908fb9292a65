import { showToast } from "@/components/ui/Toasts";
import { onSocketEvent } from "@/services/live-updates";
import type { PushService } from "@/services/push";
import { localPushToken } from "../local-push-token";

/** Shows the socket's notifications as toasts. */
export const browserPush: PushService = {
  register: localPushToken,
  onReceive: (handler) => onSocketEvent("notification:new", handler),
  onOpen: (handler) =>
    onSocketEvent("notification:new", (notice) =>
      showToast({
        tone: "brand",
        title: notice.title,
        message: notice.body,
        onPress: () => handler(notice),
      }),
    ),
};
