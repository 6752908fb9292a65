import {
  useQuery,
  type QueryFunctionContext,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { isRefusal } from "@/services/api-error";
import { findListed, updateStaleRows, type Identified } from "@/services/cached-lists";
import { useWhileInFront } from "./in-front";

export type DetailQuery<Item> = Pick<UseQueryResult<Item>, "data" | "error" | "refetch">;

interface DetailOptions<Item> {
  id: string;
  keys: { lists: QueryKey; details: QueryKey };
  fetchItem: (id: string, context: QueryFunctionContext) => Promise<Item>;
  enabled?: boolean;
}

/** One item of some lists. Its row stands in for it until there is a newer answer. */
export function useDetail<Item extends Identified>({
  id,
  keys: { lists, details },
  fetchItem,
  enabled,
}: DetailOptions<Item>): DetailQuery<Item> {
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    ...useWhileInFront(),
    queryKey: [...details, id],
    queryFn: (context) => fetchItem(id, context),
    enabled,
  });
  const row = useMemo(() => findListed<Item>(lists, id), [lists, id]);
  const isRowNewer = row !== undefined && row.readAt > dataUpdatedAt;

  // So that going back never shows a row older than the screen that was just left.
  useEffect(() => {
    if (data && !isRowNewer) updateStaleRows(lists, data);
  }, [lists, data, isRowNewer]);

  return { data: isRowNewer && !isRefusal(error) ? row.item : data, error, refetch };
}
