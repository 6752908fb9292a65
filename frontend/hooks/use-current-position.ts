import type { Point } from "@incotro/domain/places";
import { useMutation } from "@tanstack/react-query";
import { currentPosition, type PositionFault } from "@/services/current-position";

export interface PositionFinder {
  find: () => void;
  /** Ignores a fix that is still to come, because the user has chosen a place meanwhile. */
  abandon: () => void;
  isFinding: boolean;
  fault?: PositionFault;
}

export function useCurrentPosition(onFound: (point: Point) => void): PositionFinder {
  // Satellites need no network.
  const { mutate, reset, isPending, data } = useMutation({
    mutationFn: currentPosition,
    networkMode: "always",
  });
  return {
    find: () => mutate(undefined, { onSuccess: ({ point }) => point && onFound(point) }),
    abandon: reset,
    isFinding: isPending,
    fault: data?.fault,
  };
}
