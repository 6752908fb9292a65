/// <reference types="expo/types" />
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { BrowserApp } from "./app/browser/BrowserApp";
import { PhoneApp } from "./app/phone/PhoneApp";

// Imports are inlined where they are used, so only the chosen set of services is ever loaded.
registerRootComponent(Platform.OS === "web" ? BrowserApp : PhoneApp);
