import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { AccountParams } from "@/app/account/params";
import type { CarrierParams } from "@/app/carrier/params";
import type { ChatParams } from "@/app/chat/params";
import type { EmergencyParams } from "@/app/emergency/params";
import type { OfferParams } from "@/app/offers/params";
import type { PostRequestParams } from "@/app/post-request/params";
import type { RequestParams } from "@/app/requests/params";
import type { SetupParams, SignInParams } from "@/app/sign-in/params";
import type { TripParams } from "@/app/trips/params";
import type { TruckParams } from "@/app/trucks/params";

export type TabParams = Record<"Home" | "Carrier" | "Messages" | "Account", undefined>;

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountParams &
  CarrierParams &
  ChatParams &
  EmergencyParams &
  OfferParams &
  PostRequestParams &
  RequestParams &
  SetupParams &
  SignInParams &
  TripParams &
  TruckParams;

export type RouteName = keyof RootParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
