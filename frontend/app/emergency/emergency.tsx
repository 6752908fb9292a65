import Siren from "lucide-react-native/icons/siren";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { openWhenSignedIn } from "@/app/navigation/destination";
import type { ScreenProps } from "@/app/navigation/routes";
import { PositionFaultBanner } from "@/app/places/PositionFaultBanner";
import { RouteCard } from "@/app/places/RouteCard";
import { CheckFieldsNote } from "@/app/post-request/CheckFieldsNote";
import { ProblemChoice, RoadFields } from "@/app/post-request/RoadsideFields";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { Page } from "@/components/ui/Page";
import { Text } from "@/components/ui/Text";
import { useDraftForm } from "@/hooks/drafts";
import { useOutbox } from "@/hooks/outbox";
import { useSignedIn } from "@/hooks/session";
import { useCurrentPosition } from "@/hooks/use-current-position";
import { publishDraft, recentEmergencyDraft, saveEmergencyDraft } from "@/store/drafts";
import { draftOf, newDraft } from "@/utils/request-draft";
import { Call112Button, SafetyActions } from "./SafetyActions";

/** The fast lane: the problem, then Send. It needs no map, connection or account to be filled in. */
export function Emergency({ navigation }: ScreenProps<"Emergency">): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useSignedIn();
  // Asking again before the first call has gone out replaces it, so that only one truck comes.
  const unsent = useOutbox("request").find(({ body }) => body.type === "assistance");
  const form = useDraftForm(() => {
    const start = unsent ? draftOf(unsent.body, unsent.photos) : newDraft(recentEmergencyDraft());
    return { ...start, type: "assistance", pickup: null };
  });
  const { draft, checked } = form;
  const position = useCurrentPosition((pickup) => form.change({ pickup }));
  // A tap on Send before the phone has its fix is not lost: the call goes once there is a place.
  const [sendsWhenPlaced, setSendsWhenPlaced] = useState(false);

  function publish(): void {
    if (!checked.ok) return;
    const opened = { requestId: draft.id };
    publishDraft("emergency", draft, checked.value);
    if (isSignedIn) return navigation.replace("RequestDetail", opened);
    openWhenSignedIn("RequestDetail", opened);
    navigation.navigate("EnterEmail");
  }

  function send(): void {
    form.showErrors(true);
    setSendsWhenPlaced(position.isFinding && draft.details.problem !== null);
    publish();
  }

  const findMe = useEffectEvent(position.find);
  const finishSending = useEffectEvent(() => sendsWhenPlaced && publish());
  useEffect(() => findMe(), []);
  useEffect(() => saveEmergencyDraft(draft), [draft]);
  useEffect(() => {
    if (draft.pickup) finishSending();
  }, [draft.pickup]);

  function whatIsMissing(): string | undefined {
    if (!draft.details.problem) return t("emergency.needsProblem");
    return draft.pickup ? undefined : t("emergency.needsPlace");
  }

  const isWaiting = sendsWhenPlaced && position.isFinding;
  return (
    <Page
      title={t("emergency.title")}
      footer={
        <>
          {form.showsErrors && !checked.ok && !isWaiting && (
            <CheckFieldsNote message={whatIsMissing()} />
          )}
          <Button
            variant="danger"
            icon={Siren}
            label={t("emergency.send")}
            busy={isWaiting}
            onPress={send}
          />
          {!isSignedIn && (
            <Text variant="caption" center>
              {t("emergency.signInLast")}
            </Text>
          )}
        </>
      }
    >
      <Column>
        <Call112Button />
        <PositionFaultBanner fault={position.fault} />
        <RouteCard
          from={{
            label: t("common.location"),
            place: draft.pickup,
            placeholder: position.isFinding ? t("post.place.finding") : undefined,
            error: position.isFinding ? undefined : form.errorAt("pickup"),
            onChange(pickup) {
              position.abandon();
              form.change({ pickup });
            },
          }}
        />
      </Column>
      <ProblemChoice form={form} />
      <RoadFields form={form} />
      <SafetyActions place={draft.pickup} withCall={false} />
    </Page>
  );
}
