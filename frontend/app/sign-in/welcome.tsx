import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import Mail from "lucide-react-native/icons/mail";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import type { ScreenProps } from "@/app/navigation/routes";
import { BrandMark } from "@/components/BrandMark";
import { PasskeyFailure } from "@/components/PasskeyFailure";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { APP_NAME } from "@/constants/mark";
import { radius, space } from "@/constants/theme";
import { usePasskeySignIn } from "@/hooks/sign-in";
import { themedStyles } from "@/hooks/use-theme";
import { RoadScene } from "./RoadScene";
import { StepIntro } from "./StepIntro";

export function Welcome({ navigation }: ScreenProps<"Welcome">): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const passkey = usePasskeySignIn();
  return (
    <SafeAreaView role="main" style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row gap={10} style={styles.brand}>
          <BrandMark size={36} />
          <Text variant="heading">{APP_NAME}</Text>
        </Row>
        <View aria-hidden style={styles.scene}>
          <RoadScene />
        </View>
        <StepIntro center title={t("signIn.welcome.title")} lead={t("signIn.welcome.lead")} />
        <Column gap={10}>
          <PasskeyFailure error={passkey.error} deviceMessage={t("signIn.welcome.noPasskey")} />
          <Button
            variant="accent"
            icon={Mail}
            label={t("signIn.welcome.email")}
            onPress={() => navigation.navigate("EnterEmail")}
          />
          <Button
            variant="secondary"
            icon={FingerprintPattern}
            label={t("signIn.welcome.passkey")}
            busy={passkey.isPending}
            onPress={passkey.mutate}
          />
          <Button
            variant="dangerSoft"
            compact
            icon={Siren}
            label={t("signIn.welcome.emergency")}
            onPress={() => navigation.navigate("Emergency")}
          />
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: space.gutter, padding: space.gutter },
  brand: { justifyContent: "center" },
  scene: { flexGrow: 1, minHeight: 110, overflow: "hidden", borderRadius: radius.card },
}));
