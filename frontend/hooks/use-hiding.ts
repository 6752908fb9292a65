import { useState } from "react";
import { Platform } from "react-native";

interface Hiding {
  /** For the sheet or dialog that is to hide. */
  onHidden?: () => void;
  /** `next` must take that sheet or dialog off the screen for good. */
  hideThen: (next: () => void) => void;
}

/**
 * Goes between closing one sheet or dialog and opening or closing another. iOS does one at a
 * time: a sheet opened too soon never shows, and one closed too soon stays on, empty, over the app.
 */
export function useHiding(): Hiding {
  const [onHidden, setOnHidden] = useState<() => void>();

  function hideThen(next: () => void): void {
    if (Platform.OS !== "ios") return next();
    setOnHidden(() => () => {
      setOnHidden(undefined);
      next();
    });
  }

  return { onHidden, hideThen };
}
