import type { Passkey } from "@incotro/domain/api/accounts";
import { LIMITS } from "@incotro/domain/limits";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { api } from "@/services/api";
import { addPasskey } from "@/services/passkeys";
import { queryClient } from "@/services/query-client";

const queryKey = ["passkeys"];

function refresh(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey });
}

export function usePasskeys(): UseQueryResult<Passkey[]> {
  return useQuery({ queryKey, queryFn: async () => (await api("GET /me/passkeys")).items });
}

/** Names the new passkey after the device. */
export function useAddPasskey(): UseMutationResult<Passkey, Error, void> {
  const { t } = useTranslation();
  const name =
    Constants.deviceName?.trim().slice(0, LIMITS.nameLength) || t("account.passkeys.one");
  return useMutation({ mutationFn: () => addPasskey(name), onSuccess: refresh });
}

export function useRenamePasskey(id: string): UseMutationResult<Passkey, Error, { name: string }> {
  return useMutation({
    mutationFn: (body) => api("PATCH /me/passkeys/:id", { params: { id }, body }),
    onSuccess: refresh,
  });
}

export function useRemovePasskey(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api("DELETE /me/passkeys/:id", { params: { id } }),
    onSuccess: refresh,
  });
}
