import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AddPasskey } from "@/app/account/AddPasskey";
import { RingedHeading } from "@/components/RingedHeading";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { Page } from "@/components/ui/Page";
import { finishSetup } from "@/store/session";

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
      <Column style={styles.pitch}>
        <RingedHeading
          icon={FingerprintPattern}
          title={t("signIn.passkey.title")}
          message={t("account.passkeys.pitch")}
        />
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({ pitch: { flexGrow: 1, justifyContent: "center" } });
