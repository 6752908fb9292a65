import "i18next";
import type { AppWords } from "@incotro/locales/words";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: AppWords };
  }
}
