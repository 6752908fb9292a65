import FilePen from "lucide-react-native/icons/file-pen";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { useDiscardDraft } from "@/hooks/drafts";
import { storedRequestDraft } from "@/store/drafts";
import { draftOf, newDraft, type RequestDraft } from "@/utils/request-draft";
import { DraftHeading } from "./DraftHeading";
import type { PostRequestParams } from "./params";
import { Wizard } from "./Wizard";

function draftFor({ type, prefill, copyOf }: PostRequestParams["PostRequest"] = {}): RequestDraft {
  if (copyOf) return newDraft({ ...draftOf(copyOf, []), dateFrom: null, dateTo: null });
  const blank = newDraft({ type: type ?? null });
  if (!prefill) return blank;
  const { date, ...truck } = prefill;
  return { ...blank, ...truck, dateFrom: date, dateTo: date };
}

export function PostRequest({ route: { params } }: ScreenProps<"PostRequest">): ReactElement {
  const { t } = useTranslation();
  const [stored, setStored] = useState(storedRequestDraft);
  const discardStored = useDiscardDraft();
  const wantsAnother = Boolean(
    params?.prefill ?? params?.copyOf ?? (params?.type && params.type !== stored?.type),
  );
  const [mustChoose, setMustChoose] = useState(stored !== null && wantsAnother);

  if (!stored || !mustChoose) return <Wizard start={() => stored ?? draftFor(params)} />;

  function startAnew(): void {
    discardStored();
    setStored(null);
    setMustChoose(false);
  }

  return (
    <Page
      title={t("home.post")}
      footer={
        <>
          <Button label={t("post.draft.continue")} onPress={() => setMustChoose(false)} />
          <Button label={t("post.draft.replace")} variant="dangerSoft" onPress={startAnew} />
        </>
      }
    >
      <Column>
        <EmptyState
          icon={FilePen}
          title={t("post.draft.exists")}
          message={t("post.draft.onlyOne")}
        />
        <Card>
          <DraftHeading draft={stored} />
        </Card>
      </Column>
    </Page>
  );
}
