import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { create } from "zustand";
import { space } from "@/constants/theme";
import { useHiding } from "@/hooks/use-hiding";
import { useIsNewest } from "@/hooks/use-is-newest";
import { themedStyles } from "@/hooks/use-theme";
import { Button } from "./Button";
import { Card } from "./Card";
import { Column } from "./Column";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Confirmations {
  asked: (Question & { answer: (confirmed: boolean) => void }) | null;
}

const useConfirmations = create<Confirmations>(() => ({ asked: null }));
const { getState, setState } = useConfirmations;

export function confirm(question: Question): Promise<boolean> {
  getState().asked?.answer(false);
  return new Promise((resolve) => {
    function answer(confirmed: boolean): void {
      setState({ asked: null });
      resolve(confirmed);
    }
    setState({ asked: { ...question, answer } });
  });
}

/**
 * Mounted at the app's root and in every sheet. The newest host asks, because iOS shows a dialog
 * over an open sheet only when it is that sheet's child.
 */
export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNewest = useIsNewest("confirmationHosts");
  const asked = useConfirmations((state) => state.asked);
  const { onHidden, hideThen } = useHiding();
  if (!asked || !isNewest) return null;

  const answer = (confirmed: boolean): void => hideThen(() => asked.answer(confirmed));
  return (
    <Overlay label={asked.title} onClose={() => answer(false)} onHidden={onHidden}>
      <View style={styles.frame}>
        <Card style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.words}>
            <Text role="heading" variant="heading" center>
              {asked.title}
            </Text>
            {asked.message ? (
              <Text color="textMuted" center>
                {asked.message}
              </Text>
            ) : null}
          </ScrollView>
          <Column gap={space.xs}>
            <Button
              label={asked.confirmLabel}
              variant={asked.destructive ? "danger" : "primary"}
              onPress={() => answer(true)}
            />
            <Button
              label={asked.cancelLabel ?? t("common.notNow")}
              variant="ghost"
              onPress={() => answer(false)}
            />
          </Column>
        </Card>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.gutter,
    pointerEvents: "box-none",
  },
  dialog: {
    width: "100%",
    maxWidth: 350,
    maxHeight: "85%",
    paddingBottom: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
  words: { gap: space.sm, paddingVertical: space.xs },
}));
