import { diskStorage } from "@incotro/backend/adapters/disk-storage";
import type { Mail, Mailer } from "@incotro/backend/adapters/mailer";
import type { TaxRegistry } from "@incotro/backend/adapters/tax-registry";
import type { Adapters } from "@incotro/backend/context";
import type { Settings } from "@incotro/backend/settings";

import { COMPANIES, UNANSWERED_TAX_ID } from "./sample/companies";

const MAILS_KEPT = 30;

export interface StandIns extends Adapters {
  /** `inbox` holds the newest first. */
  mailer: Mailer & { inbox: (Mail & { sentAt: Date })[] };
  taxRegistry: TaxRegistry & { isDown: boolean };
}

/** The outside world, on this computer. `print` is told of each mail and push. */
export function createStandIns(settings: Settings, print?: (line: string) => void): StandIns {
  return {
    storage: diskStorage(settings.MEDIA_DIR),
    mailer: {
      inbox: [],
      async send(mail) {
        this.inbox = [{ ...mail, sentAt: new Date() }, ...this.inbox].slice(0, MAILS_KEPT);
        print?.(`Mail to ${mail.to}: ${mail.subject}`);
      },
    },
    taxRegistry: {
      isDown: false,
      async lookUp(taxIds) {
        const answered = this.isDown ? [] : taxIds.filter((id) => id !== UNANSWERED_TAX_ID);
        return new Map(answered.map((id) => [id, COMPANIES[id] ?? "not_found"]));
      },
    },
    // The dev app shows the notification itself, from the socket's event.
    push: { send: async (token, notice) => print?.(`Push to ${token}: ${notice.title}`) },
  };
}
