import type { FlowScreens, TabScreen } from "@/app/navigation/flow-screens";
import { AccountOverview } from "./account-overview";
import { BlockedPeople } from "./blocked-people";
import { DeleteAccount } from "./delete-account";
import { EditProfile } from "./edit-profile";
import { LanguageSettings } from "./language-settings";
import { NoticeList } from "./notice-list";
import { NotificationSettings } from "./notification-settings";
import type { AccountParams } from "./params";
import { PasskeyList } from "./passkey-list";

export const accountTab: TabScreen = () => AccountOverview;

export const accountScreens: FlowScreens<AccountParams> = {
  Notifications: { getComponent: () => NoticeList },
  NotificationSettings: { getComponent: () => NotificationSettings },
  EditProfile: { getComponent: () => EditProfile },
  LanguageSettings: { getComponent: () => LanguageSettings },
  Passkeys: { getComponent: () => PasskeyList },
  BlockedPeople: { getComponent: () => BlockedPeople },
  DeleteAccount: { getComponent: () => DeleteAccount },
};
