import { useNavigation } from "@react-navigation/native";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { PagedList } from "@/components/ui/PagedList";
import { useMe } from "@/hooks/me";
import { useOutbox } from "@/hooks/outbox";
import { useThreads } from "@/hooks/threads";
import { ThreadRow } from "./ThreadRow";

export function ThreadList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const threads = useThreads();
  const unsent = useOutbox("message");
  const firstStep = useMe().roles.includes("carrier")
    ? {
        label: t("chat.empty.findLoads"),
        onPress: () => navigation.navigate("Tabs", { screen: "Carrier" }),
      }
    : { label: t("chat.empty.post"), onPress: () => navigation.navigate("PostRequest") };

  return (
    <Page title={t("common.tabs.messages")} scroll={false}>
      <PagedList
        query={threads}
        keyOf={(thread) => thread.id}
        renderItem={(thread) => (
          <ThreadRow
            thread={thread}
            unsent={unsent.findLast(({ body }) => body.threadId === thread.id)}
            onPress={() => navigation.navigate("Thread", { threadId: thread.id })}
          />
        )}
        empty={
          <EmptyState
            icon={MessageCircle}
            title={t("chat.empty.title")}
            message={t("chat.empty.message")}
            action={firstStep}
          />
        }
      />
    </Page>
  );
}
