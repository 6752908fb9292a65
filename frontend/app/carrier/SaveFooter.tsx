import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { ErrorBanner } from "@/components/ui/ErrorBanner";

interface SaveFooterProps {
  label: string;
  save: { error: unknown; isPending: boolean };
  onPress: () => void;
}

export function SaveFooter({ label, save, onPress }: SaveFooterProps): ReactElement {
  return (
    <>
      <ErrorBanner error={save.error} />
      <Button label={label} busy={save.isPending} onPress={onPress} />
    </>
  );
}
