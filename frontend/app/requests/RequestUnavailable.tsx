import { StackActions, useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { QueryView } from "@/components/ui/QueryView";
import type { DetailQuery } from "@/hooks/detail";
import { isRefusal } from "@/services/api-error";

interface RequestUnavailableProps {
  query: DetailQuery<unknown>;
}

/** Stands in for a request that is still loading, is out of reach, has closed or never was. */
export function RequestUnavailable({ query }: RequestUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refusal = isRefusal(query.error) ? query.error.code : undefined;
  const isClosed = refusal === "request_closed";

  return (
    <Page title={t("request.title")}>
      {refusal ? (
        <EmptyState
          icon={isClosed ? Lock : SearchX}
          title={t(isClosed ? "request.closed" : "request.unknown")}
          message={t(isClosed ? "request.closedHelp" : "request.unknownHelp")}
          action={{
            label: t("request.goHome"),
            onPress: () => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Home" })),
          }}
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Page>
  );
}
