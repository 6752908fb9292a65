import type { Message, Thread } from "@incotro/domain/chat";
import type { Offer } from "@incotro/domain/offers";
import { useState, type ReactElement, type Ref } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { PhotoViewer } from "@/components/PhotoViewer";
import { space } from "@/constants/theme";
import { useMarkAsRead, useMessages } from "@/hooks/messages";
import { useOutbox } from "@/hooks/outbox";
import type { OutboxPhoto } from "@/store/outbox";
import { DaySeparator } from "./DaySeparator";
import { MessageMenu } from "./MessageMenu";
import { OfferMove } from "./OfferMove";
import { StoredMessage } from "./StoredMessage";
import { threadEntries, type ThreadEntry } from "./thread-entries";
import { ThreadStart } from "./ThreadStart";
import { UnsentMessage } from "./UnsentMessage";

/** A new message moves the list only for someone who is already at its end. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  thread: Thread;
  offer?: Offer;
  ref: Ref<FlatList<ThreadEntry>>;
}

export function MessageList({ thread, offer, ref }: MessageListProps): ReactElement {
  const messages = useMessages(thread);
  const unsent = useOutbox("message");
  const [openPhoto, setOpenPhoto] = useState<OutboxPhoto | null>(null);
  const [selected, setSelected] = useState<Message | null>(null);
  useMarkAsRead(thread, messages);

  // Until the first page comes, the thread itself knows the latest message.
  const standIn = messages.data ? null : thread.lastMessage;
  const entries = threadEntries({
    messages: standIn ? [standIn] : messages.items,
    hasOlderMessages: standIn ? standIn.seq > 1 : messages.hasNextPage,
    moves: offer?.history ?? [],
    unsent: unsent.filter(({ body }) => body.threadId === thread.id),
  });

  function draw(entry: ThreadEntry): ReactElement | undefined {
    switch (entry.kind) {
      case "day":
        return <DaySeparator at={entry.at} />;
      case "move":
        return offer && <OfferMove move={entry.move} offer={offer} />;
      case "unsent":
        return (
          <UnsentMessage item={entry.item} canRetry={!thread.readOnly} onOpenPhoto={setOpenPhoto} />
        );
      case "message":
        return (
          <StoredMessage
            message={entry.message}
            mine={entry.message.senderId !== thread.other.id}
            booked={thread.booked}
            onOpenPhoto={setOpenPhoto}
            onSelect={setSelected}
          />
        );
    }
  }

  async function loadOlder(): Promise<void> {
    // A refresh that is under way finishes first: cancelling it would lose new messages.
    if (messages.isRefetching) await messages.refetch({ cancelRefetch: false });
    if (messages.hasNextPage) await messages.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <>
      <FlatList
        ref={ref}
        inverted
        role="log"
        tabIndex={0}
        data={entries}
        renderItem={({ item }) => <View style={styles.entry}>{draw(item)}</View>}
        ListFooterComponent={<ThreadStart messages={messages} thread={thread} />}
        ListFooterComponentStyle={styles.start}
        onEndReached={loadOlder}
        onEndReachedThreshold={1}
        windowSize={7}
        maxToRenderPerBatch={4}
        maintainVisibleContentPosition={KEEP_PLACE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {openPhoto && (
        <PhotoViewer photos={[openPhoto]} startAt={0} onClose={() => setOpenPhoto(null)} />
      )}
      {selected && (
        <MessageMenu
          message={selected}
          canReport={selected.senderId === thread.other.id}
          onClose={() => setSelected(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  entry: { paddingVertical: 3 },
  start: { flexGrow: 1, justifyContent: "center" },
});
