import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Photo } from "@/components/Photo";
import { Zoomable } from "@/components/Zoomable";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/theme";
import { themedStyles } from "@/hooks/use-theme";
import type { OutboxPhoto } from "@/store/outbox";

interface PhotoViewerProps {
  photos: OutboxPhoto[];
  startAt?: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, startAt = 0, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pager = useRef<ScrollView>(null);
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const [shown, setShown] = useState(startAt);
  const nameOf = (index: number): string =>
    t("post.photos.numbered", { position: index + 1, total: photos.length });
  const turnTo = (index: number): void =>
    pager.current?.scrollTo({ x: index * width, animated: false });

  return (
    <Modal
      aria-label={t("post.photos.title")}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row spread style={styles.bar}>
          <Text variant="strong" color="paper" aria-live="polite" style={styles.name}>
            {nameOf(shown)}
          </Text>
          <IconButton icon={X} variant="hero" label={t("common.close")} onPress={onClose} />
        </Row>
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
          onContentSizeChange={() => turnTo(shown)}
          onScroll={({ nativeEvent }) =>
            width > 0 && setShown(Math.round(nativeEvent.contentOffset.x / width))
          }
        >
          {photos.map((photo, index) => (
            <Zoomable key={photo.file ?? photo.url} width={width} height={height}>
              <Photo
                photo={photo}
                label={nameOf(index)}
                contentFit="contain"
                style={{ width, height }}
              />
            </Zoomable>
          ))}
        </ScrollView>
        {photos.length > 1 && (
          <Row spread style={styles.bar}>
            <IconButton
              icon={ChevronLeft}
              variant="hero"
              label={t("post.photos.previous")}
              disabled={shown === 0}
              onPress={() => turnTo(shown - 1)}
            />
            <IconButton
              icon={ChevronRight}
              variant="hero"
              label={t("post.photos.next")}
              disabled={shown === photos.length - 1}
              onPress={() => turnTo(shown + 1)}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.ink },
  name: { flex: 1 },
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.md },
}));
