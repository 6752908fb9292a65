import type { Feature } from "../../feature";
import { androidAssetLinks, appleAppSiteAssociation } from "./app-links";
import { LEGAL_PAGES, legalPage } from "./legal-pages";
import { servePage } from "./render";
import { requestPage } from "./request-page";

export const pages: Feature = {
  pages(app, ctx) {
    servePage<{ id: string }>(app, "/r/:id", (language, { id }) => requestPage(ctx, language, id));
    for (const name of LEGAL_PAGES) {
      servePage(app, `/${name}`, (language) => legalPage(ctx.settings, language, name));
    }
    const hidden = { schema: { hide: true } };
    app.get("/.well-known/apple-app-site-association", hidden, () =>
      appleAppSiteAssociation(ctx.settings),
    );
    app.get("/.well-known/assetlinks.json", hidden, () => androidAssetLinks(ctx.settings));
  },
};
