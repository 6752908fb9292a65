import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

interface InFrontOptions {
  subscribed: boolean;
  refetchOnMount: (query: { state: { isInvalidated: boolean } }) => boolean;
}

/**
 * Options for a screen's query. Other tabs and screens lower in the stack stay mounted, so theirs
 * rest, and on coming back are read again only if they changed meanwhile.
 */
export function useWhileInFront(): InFrontOptions {
  const isInFront = useIsFocused();
  const [wasCovered, setWasCovered] = useState(false);
  if (!isInFront && !wasCovered) setWasCovered(true);
  return {
    subscribed: isInFront,
    refetchOnMount: ({ state }) => !wasCovered || state.isInvalidated,
  };
}
