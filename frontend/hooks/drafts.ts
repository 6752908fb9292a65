import type { RequestContent } from "@incotro/domain/requests";
import type { Checked, FieldErrors } from "@incotro/domain/validation";
import { useState } from "react";
import { useServices } from "@/hooks/services";
import { useFieldErrorText } from "@/hooks/use-error-text";
import { useToday } from "@/hooks/use-today";
import { removePhotoFiles } from "@/services/outbox-photos";
import { saveRequestDraft, storedRequestDraft } from "@/store/drafts";
import { readDraft, type DraftDetails, type RequestDraft } from "@/utils/request-draft";

/** What the wizard, the edit page and Emergency hand to the fields that they share. */
export interface DraftForm {
  draft: RequestDraft;
  checked: Checked<RequestContent>;
  change: (changes: Partial<RequestDraft>) => void;
  changeDetails: (changes: Partial<DraftDetails>) => void;
  /** Messages stay hidden until the user tries to go on, then follow each change. */
  showsErrors: boolean;
  showErrors: (shown: boolean) => void;
  errorAt: (field: string) => string | undefined;
}

interface EditOptions {
  storedStart?: string;
  /** What the server said against the last save. */
  refusedFields?: FieldErrors;
}

export function useDraftForm(
  start: () => RequestDraft,
  { storedStart, refusedFields }: EditOptions = {},
): DraftForm {
  const fieldText = useFieldErrorText();
  const [draft, setDraft] = useState(start);
  const [showsErrors, showErrors] = useState(false);
  const checked = readDraft(draft, useToday(), storedStart);
  const errors = checked.ok ? refusedFields : checked.fields;

  return {
    draft,
    checked,
    change: (changes) => setDraft((last) => ({ ...last, ...changes })),
    changeDetails: (changes) =>
      setDraft((last) => ({ ...last, details: { ...last.details, ...changes } })),
    showsErrors,
    showErrors,
    errorAt(field) {
      const error = errors?.[field];
      // A day passes with no change by the user, so that is said at once.
      return showsErrors || error === "in_the_past" ? fieldText(error) : undefined;
    },
  };
}

/** Drops the stored draft, and its photos with it. */
export function useDiscardDraft(): () => void {
  const { photoFiles } = useServices();
  return () => {
    const draft = storedRequestDraft();
    saveRequestDraft(null);
    void removePhotoFiles(photoFiles, draft?.photos);
  };
}
