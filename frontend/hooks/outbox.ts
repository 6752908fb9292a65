import { useShallow } from "zustand/react/shallow";
import { discardItem } from "@/services/outbox-photos";
import {
  belongsTo,
  removeItem,
  retryItem,
  useOutboxStore,
  useUploads,
  type OutboxItem,
  type OutboxKind,
} from "@/store/outbox";
import { accountIdOf, useSession } from "@/store/session";
import { useServices } from "./services";

/** What the user has written and the server does not have yet, oldest first. */
export function useOutbox<Kind extends OutboxKind = OutboxKind>(kind?: Kind): OutboxItem<Kind>[] {
  const accountId = useSession(accountIdOf);
  return useOutboxStore(
    useShallow(({ items }) =>
      items.filter((item) => belongsTo(accountId, item) && (!kind || item.kind === kind)),
    ),
  ) as OutboxItem<Kind>[];
}

/** The share sent, from 0 to 1, while the outbox is uploading this file. */
export function useUploadProgress(file: string | undefined): number | undefined {
  return useUploads((uploads) => (file === undefined ? undefined : uploads[file]));
}

interface OutboxActions {
  retry: (id: string) => void;
  discard: (id: string) => void;
  /** Removes an item but keeps its photo files, so that it can be edited and queued again. */
  takeBack: (id: string) => OutboxItem | undefined;
}

export function useOutboxActions(): OutboxActions {
  const { photoFiles } = useServices();
  return {
    retry: retryItem,
    discard: (id) => void discardItem(photoFiles, id),
    takeBack: removeItem,
  };
}
