import { readFile } from "node:fs/promises";

import type { Context } from "@incotro/backend/context";
import { startSession } from "@incotro/backend/features/auth/sessions";
import { checkCompanies } from "@incotro/backend/features/carriers/company-check";
import { enqueue } from "@incotro/backend/jobs/job";
import { notFound } from "@incotro/backend/refusals";
import { Eta } from "eta";
import type { FastifyInstance, FastifyReply } from "fastify";

import { palettes } from "../../frontend/constants/theme";
import { COMPANIES, UNANSWERED_TAX_ID } from "./sample/companies";
import { PEOPLE } from "./sample/people";
import { appUrl } from "./settings";
import type { StandIns } from "./stand-ins";

const eta = new Eta({ views: `${import.meta.dirname}/views` });
const FILES = {
  "icon.png": "@incotro/frontend/assets/icon.png",
  "regular.ttf": "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
  "bold.ttf": "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
};
/** These pages hand out sign-ins, so other sites may not read them as they may the API. */
const OWN_ORIGIN_ONLY = { schema: { hide: true }, config: { cors: false }, helmet: false } as const;

function show(reply: FastifyReply, view: string, data: object): FastifyReply {
  return reply.type("text/html; charset=utf-8").send(eta.render(view, data));
}

async function companiesToTry({ db }: Context): Promise<object[]> {
  const verified = await db
    .selectFrom("carriers")
    .select("tax_id")
    .where("verification", "=", "verified")
    .execute();
  return Object.entries(COMPANIES)
    .filter(([taxId]) => !verified.some((carrier) => carrier.tax_id === taxId))
    .map(([taxId, company]) => ({ taxId, ...company }));
}

/** Spares the six hours until the server would try again by itself. */
async function retryCompanyChecks(ctx: Context): Promise<void> {
  await ctx.db
    .updateTable("carriers")
    .set({ check_due_at: ctx.now() })
    .where("verification", "=", "unavailable")
    .execute();
  await enqueue(ctx, checkCompanies, undefined);
}

export function serveDevPage(
  app: FastifyInstance,
  ctx: Context,
  { mailer, taxRegistry }: StandIns,
): void {
  app.get("/dev", OWN_ORIGIN_ONLY, async (_request, reply) =>
    show(reply, "dev-page", {
      palettes,
      appUrl,
      people: PEOPLE,
      companies: await companiesToTry(ctx),
      unansweredTaxId: UNANSWERED_TAX_ID,
      registryIsDown: taxRegistry.isDown,
      inbox: mailer.inbox,
    }),
  );
  app.get("/dev/mailbox", OWN_ORIGIN_ONLY, (_request, reply) => show(reply, "mailbox", mailer));

  for (const [name, file] of Object.entries(FILES)) {
    app.get(`/dev/${name}`, OWN_ORIGIN_ONLY, () => readFile(new URL(import.meta.resolve(file))));
  }

  for (const [name, person] of Object.entries(PEOPLE)) {
    app.get(`/dev/sign-in/${name}`, OWN_ORIGIN_ONLY, async (_request, reply) => {
      const user = await ctx.db
        .selectFrom("users")
        .selectAll()
        .where("email", "=", person.email)
        .executeTakeFirstOrThrow(notFound);
      const { token } = await startSession(ctx, user);
      const params = JSON.stringify({ screen: "firm" in person ? "Carrier" : "Home" });
      const start = new URLSearchParams({ token, screen: "Tabs", params });
      return reply.redirect(`${appUrl.href}#${start.toString()}`);
    });
  }

  app.post("/dev/tax-registry/switch", OWN_ORIGIN_ONLY, async (_request, reply) => {
    taxRegistry.isDown = !taxRegistry.isDown;
    if (!taxRegistry.isDown) await retryCompanyChecks(ctx);
    return reply.redirect("/dev#companies", 303);
  });

  // A phone opens a request's link in the app. With `?page`, it shows what others would see.
  app.addHook("onRequest", async ({ url }, reply) => {
    if (/^\/r\/[\w-]+$/.test(url)) await reply.redirect(new URL(url, appUrl).href);
    if (url === "/") await reply.redirect("/dev");
  });
}
