import type { Adapters } from "../context";
import type { Settings } from "../settings";
import { anafRegistry } from "./anaf-registry";
import { diskStorage } from "./disk-storage";
import { smtpMailer } from "./smtp-mailer";

/** There is no push vendor. One would be added here, as `push`. */
export function realAdapters(settings: Settings): Adapters {
  return {
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    taxRegistry: anafRegistry(settings.ANAF_URL),
    storage: diskStorage(settings.MEDIA_DIR),
  };
}
