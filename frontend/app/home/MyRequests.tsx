import type { RequestStatus, TransportRequest } from "@incotro/domain/requests";
import { useNavigation } from "@react-navigation/native";
import PackageOpen from "lucide-react-native/icons/package-open";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RequestRow } from "@/components/RequestRow";
import { StatusPill } from "@/components/StatusPill";
import { Button } from "@/components/ui/Button";
import { Chips } from "@/components/ui/Chips";
import { Column } from "@/components/ui/Column";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorBanner } from "@/components/ui/ErrorBanner";
import { Pill } from "@/components/ui/Pill";
import { QueryView } from "@/components/ui/QueryView";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { PagedQuery } from "@/hooks/paged-list";

const GROUPS = ["open", "booked", "delivered", "closed"] as const;
type Group = (typeof GROUPS)[number];

const groupOf: Record<RequestStatus, Group> = {
  open: "open",
  accepted: "booked",
  in_progress: "booked",
  delivered: "delivered",
  cancelled: "closed",
  expired: "closed",
};

interface StandingProps {
  request: TransportRequest;
}

function Standing({ request: { status, offerCount, needsNewDates } }: StandingProps): ReactElement {
  const { t } = useTranslation();
  if (status !== "open") return <StatusPill status={status} />;
  if (needsNewDates) return <Pill tone="warning" label={t("request.chooseNewDates")} />;
  if (offerCount === 0) return <Pill label={t("home.noOffers")} />;
  return <Pill tone="success" label={t("terms.offers", { count: offerCount })} />;
}

interface MyRequestsProps {
  query: PagedQuery<TransportRequest>;
}

export function MyRequests({ query }: MyRequestsProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [wanted, setWanted] = useState<Group | null>(null);

  const groups = GROUPS.map((group) => ({
    value: group,
    label: t(`home.group.${group}`),
    requests: query.items.filter(({ status }) => groupOf[status] === group),
  })).filter(({ requests }) => requests.length > 0);
  const only = groups.find(({ value }) => value === wanted);

  if (groups.length === 0) {
    const post = { label: t("home.post"), onPress: () => navigate("PostRequest") };
    return (
      <QueryView query={query} rows={2}>
        {() => (
          <EmptyState
            icon={PackageOpen}
            title={t("home.empty")}
            message={t("home.emptyHelp")}
            action={post}
          />
        )}
      </QueryView>
    );
  }

  return (
    <Section title={t("home.myRequests")}>
      {groups.length > 1 && (
        <Chips
          label={t("home.myRequests")}
          options={[
            { value: null, label: t("home.all") },
            ...groups.map(({ value, label }) => ({ value, label })),
          ]}
          value={only?.value ?? null}
          onChange={setWanted}
        />
      )}
      {(only ? [only] : groups).map(({ value, label, requests }) => (
        <Column key={value}>
          <Text role="heading" variant="overline">
            {label}
          </Text>
          {requests.map((request) => (
            <RequestRow
              key={request.id}
              request={request}
              onPress={() => navigate("RequestDetail", { requestId: request.id })}
            >
              <Standing request={request} />
            </RequestRow>
          ))}
        </Column>
      ))}
      {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t("home.older")}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
