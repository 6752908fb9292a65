import type { ReactElement, ReactNode } from "react";
import { useIsOnline } from "@/hooks/use-is-online";
import { ErrorState } from "./ErrorState";
import { LoadingState } from "./LoadingState";

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  /** How many placeholder cards show while loading. */
  rows?: number;
  children: (data: Data) => ReactNode;
}

/** Data already seen stays on screen when a refresh fails or the device is offline. */
export function QueryView<Data>({ query, rows, children }: QueryViewProps<Data>): ReactElement {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (query.error || !isOnline) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState rows={rows} />;
}
