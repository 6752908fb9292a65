import { profileInput } from "@incotro/domain/accounts";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { isSupported as supportsPasskeys } from "react-native-passkeys";
import { ProfileFields } from "@/app/account/ProfileFields";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { space, TOUCH_TARGET } from "@/constants/theme";
import { useMe, useUpdateMe } from "@/hooks/me";
import { useOpenLegalPage } from "@/hooks/use-legal-pages";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { useLanguage } from "@/store/preferences";
import { finishSetup, useSession } from "@/store/session";
import { StepPage } from "./StepPage";

export function FirstProfile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const locale = useLanguage();
  const update = useUpdateMe();
  const openLegalPage = useOpenLegalPage();
  const isLastStep = useSession((session) => session.setupDone);
  const form = useSchemaForm(profileInput, {
    displayName: me.displayName ?? "",
    phone: me.phone ?? "",
  });

  function moveOn(): void {
    if (isLastStep || !supportsPasskeys()) finishSetup();
    else navigation.navigate("PasskeyOffer");
  }

  const save = form.handleSubmit((profile) =>
    update.mutate({ ...profile, locale }, { onSuccess: moveOn }),
  );

  return (
    <StepPage
      title={t("signIn.profile.title")}
      lead={t("signIn.profile.lead")}
      next={{ label: t("signIn.profile.submit"), busy: update.isPending, onPress: save }}
      error={update.error}
    >
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
      <Column gap={0}>
        <Text variant="small">{t("signIn.profile.consent")}</Text>
        <Row wrap gap={space.gutter} rowGap={0}>
          {(["terms", "privacy"] as const).map((page) => (
            <Touchable
              key={page}
              role="link"
              onPress={() => openLegalPage(page)}
              style={styles.link}
            >
              <Text variant="label" color="primary" style={styles.underlined}>
                {t(`account.${page}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Column>
    </StepPage>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, justifyContent: "center" },
  underlined: { textDecorationLine: "underline" },
});
