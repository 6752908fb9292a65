import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { PhotoTile } from "@/components/PhotoTile";
import { PhotoViewer } from "@/components/PhotoViewer";
import { space } from "@/constants/theme";
import type { OutboxPhoto } from "@/store/outbox";

/** `photos` is for those that may still be on the device. */
type PhotoStripProps = { urls: string[] } | { photos: OutboxPhoto[] };

/** A row of thumbnails, each of which opens full screen. */
export function PhotoStrip(props: PhotoStripProps): ReactElement | null {
  const [opened, setOpened] = useState<number | null>(null);
  const photos: OutboxPhoto[] = "urls" in props ? props.urls.map((url) => ({ url })) : props.photos;
  if (photos.length === 0) return null;

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {photos.map((photo, index) => (
          <View key={photo.file ?? photo.url} style={styles.thumbnail}>
            <PhotoTile
              photo={photo}
              index={index}
              total={photos.length}
              onPress={() => setOpened(index)}
            />
          </View>
        ))}
      </ScrollView>
      {opened !== null && (
        <PhotoViewer photos={photos} startAt={opened} onClose={() => setOpened(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { gap: space.sm }, thumbnail: { width: 96 } });
