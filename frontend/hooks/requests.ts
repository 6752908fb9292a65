import type { RequestChanges, TransportRequest } from "@incotro/domain/requests";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { findListed, usePagedList, type PagedQuery, type Pages } from "@/hooks/paged-list";
import { useServices } from "@/hooks/services";
import { api } from "@/services/api";
import { onChanged } from "@/services/live-updates";
import { onSent } from "@/services/outbox-sender";
import type { PhotoFiles } from "@/services/photo-files";
import { queryClient } from "@/services/query-client";
import { uploadPhoto } from "@/services/upload-photo";
import { useUploads, type OutboxPhoto } from "@/store/outbox";

export const requestKeys = {
  all: ["requests"],
  lists: ["requests", "list"],
  mine: ["requests", "list", "mine"],
  one: (id: string) => ["requests", "one", id],
} as const;

function refreshRequest(id: string): void {
  void queryClient.invalidateQueries({ queryKey: requestKeys.one(id) });
  void queryClient.invalidateQueries({ queryKey: requestKeys.mine });
}

/** Shows the server's answer at once, on the request's own screen and at the top of my list. */
function showMine(request: TransportRequest): void {
  queryClient.setQueryData(requestKeys.one(request.id), request);
  queryClient.setQueryData<Pages<TransportRequest>>(requestKeys.mine, (list) => {
    const pages = list?.pages.map((page, index) => {
      const others = page.items.filter(({ id }) => id !== request.id);
      return { ...page, items: index === 0 ? [request, ...others] : others };
    });
    return list && pages && { ...list, pages };
  });
  // News of it, such as the carriers alerted, may have overtaken this answer.
  refreshRequest(request.id);
}

onChanged("request", ({ id }) => refreshRequest(id));
onChanged("offer", ({ requestId }) => refreshRequest(requestId));
onChanged("trip", ({ requestId }) => refreshRequest(requestId));
onSent("request", showMine);

export function useMyRequests(): PagedQuery<TransportRequest> {
  return usePagedList({
    queryKey: requestKeys.mine,
    fetchPage: (cursor) => api("GET /requests", { query: { cursor } }),
  });
}

export function useRequest(id: string): UseQueryResult<TransportRequest> {
  return useQuery({
    queryKey: requestKeys.one(id),
    queryFn: () => api("GET /requests/:id", { params: { id } }),
    placeholderData: () =>
      findListed<TransportRequest>(requestKeys.lists, (request) => request.id === id),
  });
}

async function uploadNew(photoFiles: PhotoFiles, photos: OutboxPhoto[]): Promise<string[]> {
  const uploads = photos.map(async ({ file, url }) => {
    if (!file) return url ?? [];
    const showProgress = (share?: number): void => useUploads.setState({ [file]: share });
    showProgress(0);
    return uploadPhoto(photoFiles, file, showProgress).finally(showProgress);
  });
  return (await Promise.all(uploads)).flat();
}

type RequestEdit = Omit<RequestChanges, "photos"> & { photos: OutboxPhoto[] };

export function useEditRequest(
  id: string,
): UseMutationResult<TransportRequest, Error, RequestEdit> {
  const { photoFiles } = useServices();
  return useMutation({
    async mutationFn(edit: RequestEdit) {
      const photos = await uploadNew(photoFiles, edit.photos);
      return api("PATCH /requests/:id", { params: { id }, body: { ...edit, photos } });
    },
    onSuccess: showMine,
  });
}

export function useCancelRequest(id: string): UseMutationResult<TransportRequest, Error, string> {
  return useMutation({
    mutationFn: (reason: string) =>
      api("POST /requests/:id/cancel", { params: { id }, body: { reason } }),
    onSuccess: showMine,
  });
}
