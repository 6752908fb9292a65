import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { accountScreens } from "@/app/account/screens";
import { carrierScreens } from "@/app/carrier/screens";
import { chatScreens } from "@/app/chat/screens";
import { emergencyScreens } from "@/app/emergency/screens";
import { offerScreens } from "@/app/offers/screens";
import { postRequestScreens } from "@/app/post-request/screens";
import { requestScreens } from "@/app/requests/screens";
import { setupScreens, signInScreens } from "@/app/sign-in/screens";
import { tripScreens } from "@/app/trips/screens";
import { truckScreens } from "@/app/trucks/screens";
import type { SessionStage } from "@/store/session";
import type { FlowScreens } from "./flow-screens";
import type { RootParams } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator();

/** Each stage starts on its first screen. */
const screensByStage: Record<SessionStage, Partial<FlowScreens<RootParams>>> = {
  signedOut: { ...signInScreens, ...emergencyScreens },
  setup: setupScreens,
  ready: {
    Tabs: { getComponent: () => Tabs },
    ...accountScreens,
    ...carrierScreens,
    ...chatScreens,
    ...emergencyScreens,
    ...offerScreens,
    ...postRequestScreens,
    ...requestScreens,
    ...tripScreens,
    ...truckScreens,
  },
};

interface RootStackProps {
  stage: SessionStage;
}

export function RootStack({ stage }: RootStackProps): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {/* The key closes a screen that two stages share when the stage changes. */}
      <Stack.Group navigationKey={stage}>
        {Object.entries(screensByStage[stage]).map(([name, { getComponent, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent as () => ComponentType}
            options={options}
          />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
