import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

interface InFrontOptions {
  subscribed: boolean;
  refetchOnMount: (query: { state: { isInvalidated: boolean }; options: object }) => boolean;
}

/**
 * Options for a screen's query. Other tabs and screens lower in the stack stay mounted, so theirs
 * rest, and on coming back are read again only if they changed meanwhile, or poll because
 * no event would tell.
 */
export function useWhileInFront(): InFrontOptions {
  const isInFront = useIsFocused();
  const [wasCovered, setWasCovered] = useState(false);
  if (!isInFront && !wasCovered) setWasCovered(true);
  return {
    subscribed: isInFront,
    refetchOnMount: ({ state, options }) =>
      !wasCovered || state.isInvalidated || "refetchInterval" in options,
  };
}
