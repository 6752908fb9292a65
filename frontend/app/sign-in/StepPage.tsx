import type { ReactElement, ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { ErrorBanner } from "@/components/ui/ErrorBanner";
import { Page } from "@/components/ui/Page";
import type { Action } from "@/components/ui/types";
import { StepIntro } from "./StepIntro";

interface StepPageProps {
  title: string;
  lead: string;
  next: Action & { busy: boolean };
  error: unknown;
  onBack?: () => void;
  children: ReactNode;
}

export function StepPage({ next, error, onBack, children, ...intro }: StepPageProps): ReactElement {
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button variant="accent" {...next} />
    </>
  );
  return (
    <Page warm onBack={onBack} footer={footer}>
      <StepIntro {...intro} />
      {children}
    </Page>
  );
}
