import type { ReactElement } from "react";
import { Page } from "@/components/ui/Page";
import { QueryView } from "@/components/ui/QueryView";

interface WaitingPageProps {
  title: string;
  query: { data: unknown; error: unknown; refetch: () => unknown };
}

/** Loading, error or offline, in place of a page that can't be laid out without its data. */
export function WaitingPage({ title, query }: WaitingPageProps): ReactElement {
  return (
    <Page title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}
