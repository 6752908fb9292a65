import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { shallow } from "zustand/shallow";
import { useColors, useThemeName } from "@/hooks/use-theme";
import { stageOf, useSession } from "@/store/session";
import { AccountConnection } from "./AccountConnection";
import { RootStack } from "./RootStack";

export function Navigation(): ReactElement {
  const navigation = useNavigationContainerRef();
  const [mounted, setMounted] = useState(false);
  const stage = useSession(stageOf);
  const destination = useSession((session) => session.destination);
  const { primary, page, surface, text, border, emergency } = useColors();
  const theme = {
    dark: useThemeName() === "dark",
    fonts: DefaultTheme.fonts,
    colors: { primary, text, border, background: page, card: surface, notification: emergency },
  };

  useEffect(() => {
    if (!mounted || stage !== "ready" || !destination) return;
    const { name, params } = destination;
    const current = navigation.getCurrentRoute();
    const isOpen = current?.name === name && shallow(current.params, params);
    // Pushed, so that whatever the user was in the middle of is still there underneath.
    const open = name === "Tabs" ? StackActions.popTo : StackActions.push;
    if (!isOpen) navigation.dispatch(open(name, params));
    useSession.setState({ destination: null });
  }, [navigation, mounted, stage, destination]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setMounted(true)}
    >
      {stage === "ready" && <AccountConnection />}
      <RootStack stage={stage} />
    </NavigationContainer>
  );
}
