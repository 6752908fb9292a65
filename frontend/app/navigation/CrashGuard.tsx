import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type ReactNode } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { i18n } from "@/i18n/load-language";
import { queryClient } from "@/services/query-client";

interface CrashGuardProps {
  children: ReactNode;
}

/** Keeps a fault in one screen from closing the app. Drafts and the outbox are untouched by it. */
export class CrashGuard extends Component<CrashGuardProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  startOver = (): void => {
    // The fault may lie in a cached answer, which would only bring it back.
    void queryClient.resetQueries();
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Page>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={i18n.t("errors.crash.title")}
          message={i18n.t("errors.crash.message")}
          action={{ label: i18n.t("common.retry"), onPress: this.startOver }}
        />
      </Page>
    );
  }
}
