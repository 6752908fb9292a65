import type { ReactElement } from "react";
import { useErrorText } from "@/hooks/use-error-text";
import { Banner } from "./Banner";

interface ErrorBannerProps {
  /** A mutation's `error`. Nothing shows while there is none. */
  error: unknown;
}

export function ErrorBanner({ error }: ErrorBannerProps): ReactElement | null {
  const errorText = useErrorText();
  return error ? <Banner tone="danger" message={errorText(error)} /> : null;
}
