import type { FlowScreens } from "@/app/navigation/flow-screens";
import type { SetupParams, SignInParams } from "./params";

/** Shown while signed out, starting with the first. */
export const signInScreens: FlowScreens<SignInParams> = {
  Welcome: { getComponent: () => () => null },
};

/** Shown from signing in until `finishSetup()`, starting with the first. */
export const setupScreens: FlowScreens<SetupParams> = {
  ChooseLanguage: { getComponent: () => () => null },
};
