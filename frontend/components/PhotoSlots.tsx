import { LIMITS } from "@incotro/domain/limits";
import ImagePlus from "lucide-react-native/icons/image-plus";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PhotoSourceSheet } from "@/components/PhotoSourceSheet";
import { PhotoTile } from "@/components/PhotoTile";
import { PhotoViewer } from "@/components/PhotoViewer";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radius, space, TOUCH_TARGET } from "@/constants/theme";
import { useServices } from "@/hooks/services";
import { useIsCramped } from "@/hooks/use-is-cramped";
import { themedStyles, useColors } from "@/hooks/use-theme";
import type { OutboxPhoto } from "@/store/outbox";

interface PhotoSlotsProps {
  photos: OutboxPhoto[];
  onChange: (photos: OutboxPhoto[]) => void;
}

export function PhotoSlots({ photos, onChange }: PhotoSlotsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const isCramped = useIsCramped();
  const { photoFiles } = useServices();
  const [isAdding, setAdding] = useState(false);
  const [opened, setOpened] = useState<number | null>(null);
  const room = LIMITS.photos - photos.length;

  function remove(photo: OutboxPhoto): void {
    onChange(photos.filter((other) => other !== photo));
    if (photo.file) void photoFiles.remove(photo.file);
  }

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.file ?? photo.url} style={styles.cell}>
          <PhotoTile
            photo={photo}
            index={index}
            total={photos.length}
            onPress={() => setOpened(index)}
          />
          <Touchable
            aria-label={t("post.photos.remove", { position: index + 1 })}
            onPress={() => remove(photo)}
            style={styles.remove}
          >
            <View style={styles.cross}>
              <X size={16} color={colors.paper} />
            </View>
          </Touchable>
        </View>
      ))}
      {room > 0 && (
        <View style={[styles.cell, styles.restOfRow, isCramped && styles.wide]}>
          <Touchable onPress={() => setAdding(true)} style={styles.slot}>
            <ImagePlus size={26} color={colors.primary} />
            <Text variant="tag" color="heading" center>
              {t("post.photos.add")}
            </Text>
          </Touchable>
        </View>
      )}
      <PhotoSourceSheet
        visible={isAdding}
        room={room}
        onPicked={(files) => onChange([...photos, ...files.map((file) => ({ file }))])}
        onClose={() => setAdding(false)}
      />
      {opened !== null && (
        <PhotoViewer photos={photos} startAt={opened} onClose={() => setOpened(null)} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs },
  cell: { width: "33.33%", padding: space.xs },
  restOfRow: { flexGrow: 1 },
  wide: { width: "66%" },
  slot: {
    flexGrow: 1,
    minHeight: 88,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    padding: space.xs,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.borderStrong,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
  remove: {
    position: "absolute",
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  cross: { padding: space.xs, borderRadius: radius.full, backgroundColor: colors.ink },
}));
