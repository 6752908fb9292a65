import type { ReactElement } from "react";
import { useSession } from "@/store/session";
import { ChooseLanguage } from "./choose-language";
import { FirstProfile } from "./first-profile";

/** When an emergency has cut the set-up short, only the profile can still be missing. */
export function StartSetup(): ReactElement {
  return useSession((session) => session.setupDone) ? <FirstProfile /> : <ChooseLanguage />;
}
