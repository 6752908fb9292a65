import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { RouteName, ScreenProps } from "./routes";

/**
 * A flow's screens: `{ Thread: { getComponent: () => Thread } }`. Imports are inlined where they
 * are used (see metro.config.js), so a screen's file runs only when the screen is first opened.
 */
export type FlowScreens<Params> = {
  [Name in keyof Params & RouteName]: {
    getComponent: () => ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

export type TabScreen = () => ComponentType;
