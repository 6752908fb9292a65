/// <reference types="expo/types" />
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createElement, lazy, Suspense } from "react";
import { Platform } from "react-native";

// Each set of services breaks on the other platform as soon as it is imported.
const DevApp = lazy(async () => ({
  default:
    Platform.OS === "web"
      ? (await import("./app/browser/BrowserApp")).BrowserApp
      : (await import("./app/phone/PhoneApp")).PhoneApp,
}));

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp)));
