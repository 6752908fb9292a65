import type { ReactElement, ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { textGrowth } from "@/constants/theme";
import { useIsNewest } from "@/hooks/use-is-newest";
import { themedStyles } from "@/hooks/use-theme";
import { TextGrowth } from "./TextGrowth";

interface OverlayProps {
  label: string;
  onClose: () => void;
  /** From `useHiding`. */
  onHidden?: () => void;
  children: ReactNode;
}

/** Dims the screen behind a dialog. A tap outside, or the system's back, closes it. */
export function Overlay({ label, onClose, onHidden, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const isOnTop = useIsNewest("overlays");
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={!isOnTop}
      visible={!onHidden}
      onDismiss={onHidden}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <TextGrowth value={textGrowth.full}>{children}</TextGrowth>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({ scrim: { backgroundColor: colors.scrim } }));
