import { createTransport } from "nodemailer";

import type { Mailer } from "./mailer";

/** Someone is waiting for their code; nodemailer's own limits run to minutes. */
const TIMEOUT_MS = 10_000;
const IDLE_MS = 60_000;

export function smtpMailer(url: string, from: string): Mailer {
  // Greeting, TLS and login cost far more than a mail, and an emergency sends hundreds.
  const transport = createTransport({ url, pool: true, socketTimeout: IDLE_MS });
  return {
    async send({ to, subject, text }) {
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text, signal });
    },
  };
}
