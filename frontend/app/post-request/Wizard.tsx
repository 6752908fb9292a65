import { StackActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Page } from "@/components/ui/Page";
import { Row } from "@/components/ui/Row";
import { radius, space } from "@/constants/theme";
import { useDraftForm } from "@/hooks/drafts";
import { themedStyles } from "@/hooks/use-theme";
import { publishDraft, saveRequestDraft } from "@/store/drafts";
import {
  DRAFT_STEPS,
  firstStepWith,
  type DraftStep,
  type RequestDraft,
} from "@/utils/request-draft";
import { CheckFieldsNote } from "./CheckFieldsNote";
import { wizardSteps } from "./WizardSteps";

interface WizardProps {
  start: () => RequestDraft;
}

export function Wizard({ start }: WizardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const form = useDraftForm(start);
  const { draft, checked } = form;
  useEffect(() => saveRequestDraft(draft), [draft]);

  const position = DRAFT_STEPS.indexOf(draft.step);
  const previous = DRAFT_STEPS[position - 1];
  const next = DRAFT_STEPS[position + 1];
  const Step = wizardSteps[draft.step];
  // An earlier step can go wrong by itself: its dates pass while the draft waits.
  const unfinished = checked.ok ? undefined : firstStepWith(checked.fields);
  const isHeldUp = unfinished !== undefined && DRAFT_STEPS.indexOf(unfinished) <= position;

  function goTo(step: DraftStep, withErrors = false): void {
    form.change({ step });
    form.showErrors(withErrors);
  }

  function goOn(): void {
    if (isHeldUp) return goTo(unfinished, true);
    if (next) return goTo(next);
    if (!checked.ok) return;
    publishDraft("request", draft, checked.value);
    navigation.dispatch(StackActions.replace("RequestDetail", { requestId: draft.id }));
  }

  // The arrow, the system's button and the swipe all go back one step.
  usePreventRemove(previous !== undefined, ({ data: { action } }) => {
    if (previous && ["GO_BACK", "POP"].includes(action.type)) goTo(previous);
    else navigation.dispatch(action);
  });

  return (
    <Page
      key={draft.step}
      title={t(`post.step.${draft.step}`)}
      subtitle={t("post.step.position", { position: position + 1, total: DRAFT_STEPS.length })}
      action={
        previous && (
          <IconButton
            icon={X}
            label={t("post.finishLater")}
            onPress={() => navigation.dispatch(StackActions.popToTop())}
          />
        )
      }
      footer={
        <>
          {form.showsErrors && isHeldUp && <CheckFieldsNote />}
          <Button
            label={next ? t("post.step.next", { step: t(`post.step.${next}`) }) : t("post.publish")}
            onPress={goOn}
          />
        </>
      }
    >
      <Row gap={space.xs}>
        {DRAFT_STEPS.map((step, index) => (
          <View key={step} style={[styles.stretch, index <= position && styles.reached]} />
        ))}
      </Row>
      <Step form={form} />
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  stretch: { flex: 1, height: 4, borderRadius: radius.full, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
}));
