import { thumbnailOf } from "@incotro/domain/photos";
import { Image, type ImageProps } from "expo-image";
import { useEffect, useState, type ReactElement } from "react";
import { useServices } from "@/hooks/services";
import type { OutboxPhoto } from "@/store/outbox";

interface PhotoProps extends Pick<ImageProps, "style" | "contentFit"> {
  /** On the device, on the server, or both. */
  photo: OutboxPhoto;
  thumbnail?: boolean;
  /** Leave out inside a control that has a label of its own. */
  label?: string;
}

export function Photo({
  photo: { file, url },
  thumbnail,
  label = "",
  ...image
}: PhotoProps): ReactElement {
  const { photoFiles } = useServices();
  const [fileUri, setFileUri] = useState<string>();
  useEffect(() => {
    if (file) void photoFiles.displayUri(file).then(setFileUri);
  }, [photoFiles, file]);

  const remote = url && thumbnail ? thumbnailOf(url) : url;
  return (
    <Image
      source={file ? fileUri : remote}
      recyclingKey={file ?? url}
      accessibilityLabel={label}
      {...image}
    />
  );
}
