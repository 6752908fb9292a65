import { LIMITS } from "@incotro/domain/limits";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PermissionBanner } from "@/components/PermissionBanner";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { showToast } from "@/components/ui/Toasts";
import { useServices } from "@/hooks/services";
import { pickPhotos, type PhotoFault, type PhotoSource } from "@/services/pick-photos";

const SOURCES = [
  { source: "camera", icon: Camera },
  { source: "library", icon: Images },
] as const;

interface PhotoSourceSheetProps {
  visible: boolean;
  /** How many more photos fit. */
  room: number;
  /** Gets names in `PhotoFiles`, which are then the caller's to send or remove. */
  onPicked: (files: string[]) => void;
  onClose: () => void;
}

export function PhotoSourceSheet({
  visible,
  room,
  onPicked,
  onClose,
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { photoFiles } = useServices();
  const [busyWith, setBusyWith] = useState<PhotoSource>();
  const [fault, setFault] = useState<PhotoFault>();
  const explain = (cause: PhotoFault): string =>
    t(`post.photos.${cause}`, { megabytes: LIMITS.photoBytes / 2 ** 20 });
  const Notice = fault === "cameraDenied" || fault === "libraryDenied" ? PermissionBanner : Banner;

  function close(): void {
    setFault(undefined);
    onClose();
  }

  // The sheet stays up meanwhile: iOS can't close it while its picker comes or goes.
  async function pickFrom(source: PhotoSource): Promise<void> {
    setBusyWith(source);
    const picked = await pickPhotos(photoFiles, source, room);
    setBusyWith(undefined);
    if (picked.files.length === 0) return setFault(picked.fault);
    onPicked(picked.files);
    close();
    if (picked.fault)
      showToast({
        tone: "warning",
        title: t("post.photos.someLeftOut"),
        message: explain(picked.fault),
      });
  }

  return (
    <Sheet visible={visible} title={t("post.photos.add")} onClose={close}>
      {fault && <Notice message={explain(fault)} />}
      {SOURCES.map(({ source, icon }) => (
        <Button
          key={source}
          variant="secondary"
          icon={icon}
          label={t(`post.photos.${source}`)}
          busy={busyWith === source}
          onPress={() => pickFrom(source)}
        />
      ))}
    </Sheet>
  );
}
