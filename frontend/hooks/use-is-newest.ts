import { useEffect, useId } from "react";
import { create } from "zustand";

const useMounted = create<{ members: { group: string; id: string }[] }>(() => ({ members: [] }));
const { setState } = useMounted;

/** True only in the most recently mounted of a group's components. */
export function useIsNewest(group: "overlays" | "confirmationHosts"): boolean {
  const id = useId();
  useEffect(() => {
    setState(({ members }) => ({ members: [{ group, id }, ...members] }));
    return () => setState(({ members }) => ({ members: members.filter((it) => it.id !== id) }));
  }, [group, id]);
  return useMounted(({ members }) => members.find((it) => it.group === group)?.id === id);
}
