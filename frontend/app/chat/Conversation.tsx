import type { Thread } from "@incotro/domain/chat";
import Lock from "lucide-react-native/icons/lock";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FlatList } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Banner } from "@/components/ui/Banner";
import { Column } from "@/components/ui/Column";
import { Page } from "@/components/ui/Page";
import { space } from "@/constants/theme";
import { useRememberedOffer } from "@/hooks/offers";
import { themedStyles } from "@/hooks/use-theme";
import { CallBar } from "./CallBar";
import { Composer } from "./Composer";
import { DealBar } from "./DealBar";
import { MessageList } from "./MessageList";
import type { ThreadEntry } from "./thread-entries";
import { ThreadMenu } from "./ThreadMenu";
import { useThreadTitles } from "./use-thread-titles";

interface ConversationProps {
  thread: Thread;
}

export function Conversation({ thread }: ConversationProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, route } = useThreadTitles(thread);
  const offer = useRememberedOffer(thread.offerId);
  const list = useRef<FlatList<ThreadEntry>>(null);
  const [composing, setComposing] = useState(false);
  // Above an open keyboard, a small phone has room for the deal or for the messages.
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible) && composing;

  const footer = thread.readOnly ? (
    <Banner tone="neutral" icon={Lock} message={t("errors.thread_read_only")} />
  ) : (
    <Composer
      thread={thread}
      onFocusChange={setComposing}
      onSent={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
    />
  );

  return (
    <Page
      title={name}
      subtitle={route}
      action={<ThreadMenu thread={thread} />}
      footer={footer}
      scroll={false}
    >
      {!isTyping && (
        <Column gap={space.sm} style={styles.pinned}>
          {thread.other.phone && <CallBar phone={thread.other.phone} />}
          <DealBar thread={thread} offer={offer} />
        </Column>
      )}
      <MessageList ref={list} thread={thread} offer={offer} />
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  pinned: {
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
