import type { SignedIn } from "@incotro/domain/accounts";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { api } from "@/services/api";
import { signInWithPasskey } from "@/services/passkeys";
import { useOutboxStore } from "@/store/outbox";
import { useLanguage } from "@/store/preferences";
import { finishSetup } from "@/store/session";
import { useSignIn } from "./session";

/** An emergency is the only thing that can be written while signed out. */
export function useIsEmergencyWaiting(): boolean {
  return useOutboxStore(({ items }) => items.some((item) => !item.ownerId));
}

function useEnter(): (signedIn: SignedIn) => Promise<void> {
  const signIn = useSignIn();
  const isEmergencyWaiting = useIsEmergencyWaiting();
  return async (signedIn) => {
    await signIn(signedIn);
    // Someone stranded is asked for nothing but a missing name and phone number.
    if (isEmergencyWaiting) finishSetup();
  };
}

export function useSendCode(): UseMutationResult<unknown, Error, string> {
  const locale = useLanguage();
  return useMutation({
    mutationFn: (email) => api("POST /auth/email-code", { body: { email, locale } }),
  });
}

export function useCodeSignIn(): UseMutationResult<void, Error, { email: string; code: string }> {
  const enter = useEnter();
  return useMutation({
    mutationFn: (body) => api("POST /auth/email-code/verify", { body }).then(enter),
  });
}

export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
  const enter = useEnter();
  return useMutation({ mutationFn: () => signInWithPasskey().then(enter) });
}
