import { useIsFocused } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import Settings2 from "lucide-react-native/icons/settings-2";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Page } from "@/components/ui/Page";
import { PagedList } from "@/components/ui/PagedList";
import { useMarkNoticesRead, useNotices } from "@/hooks/notifications";
import { NoticeRow } from "./NoticeRow";

export function NoticeList({ navigation }: ScreenProps<"Notifications">): ReactElement {
  const { t } = useTranslation();
  const notices = useNotices();
  const { mutate: markRead } = useMarkNoticesRead();
  const isFocused = useIsFocused();
  const newestUnreadId = notices.items.find((notice) => !notice.readAt)?.id;

  useEffect(() => {
    if (isFocused && newestUnreadId) markRead();
  }, [isFocused, newestUnreadId, markRead]);

  return (
    <Page
      scroll={false}
      title={t("account.notifications.title")}
      action={
        <IconButton
          icon={Settings2}
          label={t("account.notifications.settings")}
          onPress={() => navigation.navigate("NotificationSettings")}
        />
      }
    >
      <PagedList
        query={notices}
        keyOf={(notice) => notice.id}
        renderItem={(notice) => <NoticeRow notice={notice} />}
        empty={
          <EmptyState
            icon={Bell}
            title={t("account.notifications.emptyTitle")}
            message={t("account.notifications.emptyMessage")}
          />
        }
      />
    </Page>
  );
}
