import type { FlowScreens } from "@/app/navigation/flow-screens";
import { EnterCode } from "./enter-code";
import { EnterEmail } from "./enter-email";
import { FirstProfile } from "./first-profile";
import type { SetupParams, SignInParams } from "./params";
import { PasskeyOffer } from "./passkey-offer";
import { StartSetup } from "./start-setup";
import { Welcome } from "./welcome";

/** Shown while signed out, starting with the first. */
export const signInScreens: FlowScreens<SignInParams> = {
  Welcome: { getComponent: () => Welcome },
  EnterEmail: { getComponent: () => EnterEmail },
  EnterCode: { getComponent: () => EnterCode },
};

/** Shown from signing in until `finishSetup()`, starting with the first. */
export const setupScreens: FlowScreens<SetupParams> = {
  StartSetup: { getComponent: () => StartSetup },
  FirstProfile: { getComponent: () => FirstProfile },
  PasskeyOffer: { getComponent: () => PasskeyOffer },
};
