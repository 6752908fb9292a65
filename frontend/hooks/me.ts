import type { User } from "@incotro/domain/accounts";
import type { ClientInput } from "@incotro/domain/api/endpoints";
import { useMutation, useQuery, type UseMutationResult } from "@tanstack/react-query";
import { api } from "@/services/api";
import { onChanged } from "@/services/live-updates";
import { queryClient } from "@/services/query-client";
import { refresh } from "@/services/refresh";
import { updateUser, useSession } from "@/store/session";

const queryKey = ["me"];

/** The signed-in user. It is stored on the device, so it is never loading. */
export function useMe(): User {
  const user = useSession((session) => session.user);
  if (!user) throw new Error("useMe was called on a screen that shows while signed out");
  return user;
}

async function fetchMe({ signal }: { signal: AbortSignal }): Promise<User> {
  const user = await api("GET /me", {}, { signal });
  updateUser(user);
  return user;
}

/** Picks up what the server or another phone has changed in the account. */
export function useKeepMeFresh(): void {
  useQuery({ queryKey, queryFn: fetchMe });
}

type Changes = NonNullable<ClientInput<"PATCH /me">["body"]>;

export function useUpdateMe(): UseMutationResult<User, Error, Changes> {
  return useMutation({
    mutationFn: (body: Changes) => api("PATCH /me", { body }),
    // An older answer that is still on its way must not undo the change.
    onMutate: () => queryClient.cancelQueries({ queryKey, exact: true }),
    onSuccess: updateUser,
  });
}

// Becoming a carrier changes the account's roles and county.
onChanged("carrier", () => refresh(queryKey));
