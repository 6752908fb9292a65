import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Photo } from "@/components/Photo";
import { Touchable } from "@/components/ui/Touchable";
import { radius, space } from "@/constants/theme";
import { useUploadProgress } from "@/hooks/outbox";
import { themedStyles } from "@/hooks/use-theme";
import type { OutboxPhoto } from "@/store/outbox";

interface PhotoTileProps {
  photo: OutboxPhoto;
  index: number;
  total: number;
  onPress: () => void;
}

/** A square thumbnail as wide as its parent, with a bar across it while it uploads. */
export function PhotoTile({ photo, index, total, onPress }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useUploadProgress(photo.file);
  const percent = Math.round((progress ?? 0) * 100);
  const label = t("post.photos.numbered", { position: index + 1, total });

  return (
    <View>
      <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
        <Photo photo={photo} thumbnail style={StyleSheet.absoluteFill} />
      </Touchable>
      {progress !== undefined && (
        <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.track}>
          <View style={[styles.sent, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    aspectRatio: 1,
    borderRadius: radius.tile,
    backgroundColor: colors.border,
    overflow: "hidden",
  },
  track: {
    position: "absolute",
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    padding: 2,
    borderRadius: radius.full,
    backgroundColor: colors.ink,
  },
  sent: { height: 6, minWidth: 6, borderRadius: radius.full, backgroundColor: colors.accent },
}));
