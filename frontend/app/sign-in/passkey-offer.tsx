import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AddPasskey } from "@/app/account/AddPasskey";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { Page } from "@/components/ui/Page";
import { RingedIcon } from "@/components/ui/RingedIcon";
import { space } from "@/constants/theme";
import { finishSetup } from "@/store/session";
import { StepIntro } from "./StepIntro";

export function PasskeyOffer(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page
      warm
      footer={
        <>
          <AddPasskey variant="accent" onAdded={finishSetup} />
          <Button variant="ghost" label={t("common.notNow")} onPress={finishSetup} />
        </>
      }
    >
      <Column gap={space.section} style={styles.pitch}>
        <RingedIcon icon={FingerprintPattern} size={176} />
        <StepIntro center title={t("signIn.passkey.title")} lead={t("account.passkeys.pitch")} />
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({ pitch: { flexGrow: 1, justifyContent: "center" } });
