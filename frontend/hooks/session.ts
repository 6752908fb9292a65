import type { SignedIn } from "@incotro/domain/accounts";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { forgetAccount, signIn } from "@/services/account";
import { api } from "@/services/api";
import { errorCode } from "@/services/api-error";
import { stageOf, useSession } from "@/store/session";
import { useServices } from "./services";

export function useSignedIn(): boolean {
  return useSession((session) => stageOf(session) !== "signedOut");
}

export function useSignIn(): (signedIn: SignedIn) => Promise<void> {
  const services = useServices();
  return (signedIn) => signIn(services, signedIn);
}

export function useForgetAccount(): () => Promise<void> {
  const services = useServices();
  return () => forgetAccount(services);
}

async function revokeToken(): Promise<void> {
  try {
    await api("POST /auth/sign-out");
  } catch (error) {
    if (errorCode(error) !== "unauthorized") throw error;
  }
}

/** Needs a connection: otherwise the server would go on pushing to a phone that has signed out. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: revokeToken, onSuccess: useForgetAccount() });
}
