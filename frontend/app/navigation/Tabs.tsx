import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { accountTab } from "@/app/account/screens";
import { carrierTab } from "@/app/carrier/screens";
import { messagesTab } from "@/app/chat/screens";
import { homeTab } from "@/app/home/screens";
import { startNextTimeOn, useSession } from "@/store/session";
import type { TabParams } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  const startTab = useSession((session) =>
    session.user?.roles.includes("carrier") ? session.startTab : "Home",
  );
  return (
    <Tab.Navigator
      initialRouteName={startTab}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen
        name="Home"
        getComponent={homeTab}
        listeners={{ focus: () => startNextTimeOn("Home") }}
      />
      <Tab.Screen
        name="Carrier"
        getComponent={carrierTab}
        listeners={{ focus: () => startNextTimeOn("Carrier") }}
      />
      <Tab.Screen name="Messages" getComponent={messagesTab} />
      <Tab.Screen name="Account" getComponent={accountTab} />
    </Tab.Navigator>
  );
}
