import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { queueMessage } from "./outbox";

interface MessageDraft {
  text: string;
  /** A kept photo's name. */
  file?: string;
}

const BLANK: MessageDraft = { text: "" };

/** What has been typed in each thread and not yet sent. */
export const useMessageDrafts = create<Record<string, MessageDraft | undefined>>()(
  persist(() => ({}), {
    name: "message-drafts",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function useMessageDraft(threadId: string): MessageDraft {
  return useMessageDrafts((drafts) => drafts[threadId] ?? BLANK);
}

export function editMessageDraft(threadId: string, changes: Partial<MessageDraft>): void {
  useMessageDrafts.setState((drafts) => ({
    [threadId]: { ...(drafts[threadId] ?? BLANK), ...changes },
  }));
}

export function sendMessageDraft(threadId: string): void {
  const { text, file } = useMessageDrafts.getState()[threadId] ?? BLANK;
  if (!text.trim() && !file) return;
  queueMessage({ threadId, text: text.trim() }, file ? { file } : undefined);
  useMessageDrafts.setState({ [threadId]: undefined });
}
