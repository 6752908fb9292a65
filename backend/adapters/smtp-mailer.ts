import { createTransport } from "nodemailer";

import type { Mailer } from "./mailer";

/** Someone is waiting for their code; nodemailer's own limits run to minutes. */
const TIMEOUT_MS = 10_000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    // Greeting, TLS and login cost far more than a mail, and an emergency sends hundreds.
    pool: true,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      // The timeouts above leave out the wait for a free connection.
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text, signal });
    },
  };
}
