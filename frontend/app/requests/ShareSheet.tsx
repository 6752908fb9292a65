import { requestLink } from "@incotro/domain/request-rules";
import { setStringAsync } from "expo-clipboard";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Share, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { radius, space } from "@/constants/theme";
import { useServices } from "@/hooks/services";
import { themedStyles, useColors } from "@/hooks/use-theme";

interface ShareSheetProps {
  requestId: string;
  onClose: () => void;
}

export function ShareSheet({ requestId, onClose }: ShareSheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [copied, setCopied] = useState(false);
  const link = requestLink(useServices().serverUrl, requestId);
  const copy = (): Promise<void> => setStringAsync(link).then(setCopied);

  return (
    <Sheet
      visible
      title={t("request.share.title")}
      onClose={onClose}
      footer={
        <>
          <Button
            icon={Share2}
            label={t("request.share.send")}
            onPress={() => Share.share({ message: link }).catch(copy)}
          />
          <Button
            variant="secondary"
            icon={copied ? Check : Copy}
            label={t(copied ? "request.share.copied" : "request.share.copy")}
            onPress={copy}
          />
        </>
      }
    >
      <View accessible role="img" aria-label={t("request.share.code")} style={styles.code}>
        <QRCode value={link} size={200} color={colors.ink} backgroundColor={colors.paper} />
      </View>
      <Text variant="small" center>
        {t("request.share.help")}
      </Text>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  code: {
    alignSelf: "center",
    padding: space.gutter,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.paper,
  },
}));
