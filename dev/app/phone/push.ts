import type { Notice } from "@incotro/domain/notifications";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { APP_NAME } from "@/constants/mark";
import { onSocketEvent } from "@/services/live-updates";
import type { PushService } from "@/services/push";
import { localPushToken } from "../local-push-token";

const channelId = "default";

function noticeOf({ request }: Notifications.Notification): Notice {
  return request.content.data as Notice;
}

/** Shows the socket's notifications as the system's own, while the app is running. */
export function createLocalPush(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  onSocketEvent("notification:new", (notice) =>
    Notifications.scheduleNotificationAsync({
      content: { title: notice.title, body: notice.body, data: notice },
      trigger: { channelId },
    }),
  );

  return {
    async register() {
      // Android 13 asks for permission only once the app has a channel.
      if (Platform.OS === "android") {
        await Notifications.setNotificationChannelAsync(channelId, {
          name: APP_NAME,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? localPushToken() : null;
    },
    onReceive(handler) {
      const listener = Notifications.addNotificationReceivedListener((shown) =>
        handler(noticeOf(shown)),
      );
      return () => listener.remove();
    },
    onOpen(handler) {
      const listener = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
        handler(noticeOf(notification)),
      );
      return () => {
        listener.remove();
        // Listening stops at sign-out, and the next user must not find these.
        void Notifications.dismissAllNotificationsAsync();
      };
    },
  };
}
