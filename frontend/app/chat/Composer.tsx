import { newMessage, type Thread } from "@incotro/domain/chat";
import { hasPhoneNumber } from "@incotro/domain/phone-masking";
import { check } from "@incotro/domain/validation";
import Camera from "lucide-react-native/icons/camera";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";
import { Photo } from "@/components/Photo";
import { PhotoSourceSheet } from "@/components/PhotoSourceSheet";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { radius, space, TOUCH_TARGET, typeScale } from "@/constants/theme";
import { useServices } from "@/hooks/services";
import { useFieldErrorText } from "@/hooks/use-error-text";
import { themedStyles, useColors } from "@/hooks/use-theme";
import { editMessageDraft, sendMessageDraft, useMessageDraft } from "@/store/message-drafts";

interface ComposerProps {
  thread: Thread;
  onFocusChange: (focused: boolean) => void;
  onSent: () => void;
}

export function Composer({ thread, onFocusChange, onSent }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const fieldText = useFieldErrorText();
  const { photoFiles } = useServices();
  const { text, file } = useMessageDraft(thread.id);
  const [choosingPhoto, setChoosingPhoto] = useState(false);

  const checked = check(newMessage.shape.text, text);
  const error = checked.ok ? undefined : fieldText(Object.values(checked.fields)[0]);

  function attach(newFile: string | undefined): void {
    editMessageDraft(thread.id, { file: newFile });
    if (file) void photoFiles.remove(file);
  }

  function send(): void {
    sendMessageDraft(thread.id);
    onSent();
  }

  return (
    <>
      {file && (
        <Row gap={space.xs}>
          <Photo photo={{ file }} style={styles.attachment} />
          <IconButton
            variant="plain"
            icon={X}
            label={t("common.remove")}
            onPress={() => attach(undefined)}
          />
        </Row>
      )}
      {error && (
        <Text role="alert" variant="small" color="dangerText">
          {error}
        </Text>
      )}
      {!error && !thread.booked && hasPhoneNumber(text) && (
        <Text role="status" variant="small" color="warningText">
          {t("chat.numberHidden")}
        </Text>
      )}
      <Row gap={space.sm} style={styles.row}>
        <IconButton
          icon={Camera}
          label={t("chat.addPhoto")}
          onPress={() => setChoosingPhoto(true)}
        />
        <TextInput
          multiline
          aria-label={t("chat.message")}
          placeholder={t("chat.message")}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={1.5}
          value={text}
          onChangeText={(typed) => editMessageDraft(thread.id, { text: typed })}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          style={styles.input}
        />
        <IconButton
          variant="primary"
          icon={SendHorizontal}
          label={t("chat.send")}
          disabled={Boolean(error) || (!text.trim() && !file)}
          onPress={send}
        />
      </Row>
      <PhotoSourceSheet
        visible={choosingPhoto}
        room={1}
        onPicked={([picked]) => attach(picked)}
        onClose={() => setChoosingPhoto(false)}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { alignItems: "flex-end" },
  attachment: { width: 64, height: 64, borderRadius: radius.control },
  input: {
    ...typeScale.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: 116,
    paddingHorizontal: space.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.inset,
    color: colors.text,
    outlineColor: colors.primary,
  },
}));
