import { Linking } from "react-native";
import { useLanguage } from "@/store/preferences";
import { useServices } from "./services";

export function useOpenLegalPage(): (page: "terms" | "privacy") => void {
  const { serverUrl } = useServices();
  const language = useLanguage();
  return (page) => void Linking.openURL(`${serverUrl}/${page}?lang=${language}`);
}
