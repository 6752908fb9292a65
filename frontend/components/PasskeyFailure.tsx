import type { ReactElement } from "react";
import { Banner } from "@/components/ui/Banner";
import { ErrorBanner } from "@/components/ui/ErrorBanner";
import { ApiError } from "@/services/api-error";

interface PasskeyFailureProps {
  error: Error | null;
  /** Devices don't say whether the prompt was closed or found nothing, so one sentence covers both. */
  deviceMessage: string;
}

export function PasskeyFailure({ error, deviceMessage }: PasskeyFailureProps): ReactElement | null {
  if (!error) return null;
  return error instanceof ApiError ? (
    <ErrorBanner error={error} />
  ) : (
    <Banner message={deviceMessage} />
  );
}
