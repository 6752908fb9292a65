import { LIMITS } from "@incotro/domain/limits";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/ui/Button";
import { showToast } from "@/components/ui/Toasts";
import { useCodeSignIn, useSendCode } from "@/hooks/sign-in";
import { useErrorText } from "@/hooks/use-error-text";
import { useIsCramped } from "@/hooks/use-is-cramped";
import { errorCode } from "@/services/api-error";
import { wrappableEmail } from "@/utils/wrappable-email";
import { CodeCells } from "./CodeCells";
import { StepPage } from "./StepPage";

export function EnterCode({ route }: ScreenProps<"EnterCode">): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const errorText = useErrorText();
  const isCramped = useIsCramped();
  const signIn = useCodeSignIn();
  const sendCode = useSendCode();
  const [code, setCode] = useState("");
  const [problem, setProblem] = useState<string>();

  function submit(digits: string): void {
    if (signIn.isPending) return;
    // An unfinished code is not sent, as it would use up one of the few tries.
    if (digits.length < LIMITS.codeDigits) return setProblem(t("signIn.code.incomplete"));
    signIn.mutate(
      { email, code: digits },
      {
        onError: (error) => {
          setProblem(errorText(error));
          if (errorCode(error) === "code_wrong") setCode("");
        },
      },
    );
  }

  function enter(digits: string): void {
    setCode(digits);
    setProblem(undefined);
    if (digits.length === LIMITS.codeDigits) submit(digits);
  }

  function resend(): void {
    enter("");
    sendCode.mutate(email, { onSuccess: () => showToast({ title: t("signIn.code.resent") }) });
  }

  return (
    <StepPage
      title={t("signIn.code.title")}
      lead={t("signIn.code.lead", { email: isCramped ? wrappableEmail(email) : email })}
      next={{ label: t("signIn.code.submit"), busy: signIn.isPending, onPress: () => submit(code) }}
      error={sendCode.error}
    >
      <CodeCells
        label={t("signIn.code.label")}
        hint={t("signIn.code.hint", { minutes: LIMITS.codeMinutes })}
        error={problem}
        value={code}
        onChange={enter}
      />
      <Button
        variant="ghost"
        compact
        label={t("signIn.code.resend")}
        busy={sendCode.isPending}
        onPress={resend}
      />
    </StepPage>
  );
}
