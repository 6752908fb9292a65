import { startServer, type RunningServer } from "@incotro/backend/server";
import type { Settings } from "@incotro/backend/settings";
import { clientFor } from "@incotro/backend/test/client";
import { jobsSettled } from "@incotro/backend/test/jobs-settled";
import { Duration } from "luxon";

import { createStandIns, type StandIns } from "../stand-ins";
import { PEOPLE, type SamplePerson } from "./people";
import { Actor, type Stage } from "./stage";
import { playEmergencies } from "./stories/emergencies";
import { playFinishedTrips } from "./stories/finished-trips";
import { playLoadsAndTrucks } from "./stories/loads-and-trucks";
import { playNegotiations } from "./stories/negotiations";
import { playTripsUnderWay } from "./stories/trips-under-way";
import { clearUnfinishedSampleData, whileMarkedUnfinished } from "./unfinished-mark";

const STORIES = [
  playFinishedTrips,
  playTripsUnderWay,
  playLoadsAndTrucks,
  playNegotiations,
  playEmergencies,
];

async function signUp(
  { url, ctx }: RunningServer,
  { mailer }: StandIns,
  { email, displayName, county, firm }: SamplePerson,
  phone: string,
): Promise<Actor> {
  const { call } = clientFor(url);
  await call("POST /auth/email-code", { body: { email } });
  const code = mailer.inbox[0]?.subject.replace(/\D/g, "") ?? "";
  const { token } = await call("POST /auth/email-code/verify", { body: { email, code } });

  const actor = new Actor(url, token, ctx.now);
  await actor.call("PATCH /me", { body: { displayName, phone, county } });
  if (firm) {
    const { taxId, companyName, ...coverage } = firm;
    await actor.call("POST /carriers/verify", { body: { taxId, companyName } });
    await actor.call("PATCH /carriers/me", { body: coverage });
  }
  return actor;
}

/** Fills an empty database by playing the last weeks through a server whose clock is set back. */
export async function addSampleDataOnce(settings: Settings): Promise<void> {
  await clearUnfinishedSampleData(settings.DATABASE_URL);
  const standIns = createStandIns(settings);
  let millisBehind = 0;
  const server = await startServer({
    ...standIns,
    settings: { ...settings, HOST: "127.0.0.1", PORT: 0 },
    now: () => new Date(Date.now() - millisBehind),
  });
  const { db } = server.ctx;
  const ago: Stage["ago"] = async (duration) => {
    await jobsSettled(db);
    millisBehind = Duration.fromObject(duration).toMillis();
  };

  try {
    if (await db.selectFrom("users").select("id").limit(1).executeTakeFirst()) return;
    console.log("Adding sample data…");
    await whileMarkedUnfinished(settings.DATABASE_URL, async () => {
      await ago({ days: 90 });
      const actors = new Map<string, Actor>();
      for (const [name, person] of Object.entries(PEOPLE)) {
        actors.set(name, await signUp(server, standIns, person, `0700 000 ${101 + actors.size}`));
      }
      const stage = { ...Object.fromEntries(actors), ago } as Stage;
      for (const play of STORIES) await play(stage);
      await ago({ days: 0 });
      // Mail about all this would otherwise flood the terminal at the first start.
      await db.updateTable("notices").set({ mail_lane: null }).execute();
    });
  } finally {
    await server.close();
  }
}
