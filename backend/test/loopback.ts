import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { buffer } from "node:stream/consumers";

import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

const HOST = "127.0.0.1";

export async function freePort() {
  const probe = createServer().listen(0, HOST);
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

/** Passes each connection on to `nextTarget()`, over a wire that a test can cut and mend. */
export async function startWire(nextTarget) {
  const open = new Set();
  const wire = { isCut: false, turnedAway: 0 };
  const server = createServer({ noDelay: true }, (near) => {
    if (wire.isCut) {
      wire.turnedAway++;
      return void near.resetAndDestroy();
    }
    open.add(near);
    const far = connect({ host: HOST, noDelay: true, ...nextTarget() });
    pipeline(near, far, near, () => open.delete(near));
  }).listen(0, HOST);
  await once(server, "listening");

  function cut() {
    wire.isCut = true;
    for (const connection of open) connection.destroy();
  }
  return Object.assign(wire, {
    port: server.address().port,
    cut,
    mend: () => void (wire.isCut = false),
    close() {
      cut();
      server.close();
    },
  });
}

/** A real SMTP server. `mails` holds what it has received. */
export async function startSmtp() {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      mails.push({ to: envelope.rcptTo[0].address, subject, text });
      done();
    },
  });
  smtp.on("error", () => {}); // Its clients get killed.
  await once(smtp.listen(0, HOST), "listening");
  return { mails, port: smtp.server.address().port, close: () => smtp.close() };
}
