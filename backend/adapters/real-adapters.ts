import type { Adapters } from "../context";
import type { Settings } from "../settings";
import { anafRegistry } from "./anaf-registry";
import { diskStorage } from "./disk-storage";
import { s3Storage } from "./s3-storage";
import { smtpMailer } from "./smtp-mailer";

/** There is no push vendor. One would be added here, as `push`. */
export function realAdapters(settings: Settings): Adapters {
  return {
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    taxRegistry: anafRegistry(settings.ANAF_URL),
    storage: settings.S3_URL
      ? s3Storage(settings.S3_URL, settings.S3_REGION)
      : diskStorage(settings.MEDIA_DIR),
  };
}
