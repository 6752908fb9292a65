import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { Page } from "@/components/ui/Page";
import { QueryView } from "@/components/ui/QueryView";
import { messagesIn } from "@/hooks/messages";
import { useFirstPage } from "@/hooks/paged-list";
import { useThread } from "@/hooks/threads";
import { Conversation } from "./Conversation";

export function ThreadDetail({ route }: ScreenProps<"Thread">): ReactElement {
  const { t } = useTranslation();
  const { threadId } = route.params;
  const thread = useThread(threadId);
  useFirstPage(messagesIn(threadId));
  if (thread.data) return <Conversation key={thread.data.id} thread={thread.data} />;
  return (
    <Page title={t("common.tabs.messages")}>
      <QueryView query={thread}>{() => null}</QueryView>
    </Page>
  );
}
