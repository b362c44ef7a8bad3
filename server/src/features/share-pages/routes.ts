import { FONT_PATH, sendFont } from '../../core/web-pages/font.ts';
import { getPageLocale, sendPage } from '../../core/web-pages/layout.ts';
import { createRouter } from '../../platform/http/router.ts';
import { Id } from '../../platform/http/schemas.ts';
import { findSharedContest, findSharedGiveaway, findSharedSetup } from './queries.ts';
import { renderNotFoundPage, renderSharePage } from './render-share-page.ts';

const findersByCollection = {
  setups: findSharedSetup,
  contests: findSharedContest,
  giveaways: findSharedGiveaway,
};

export const sharePageRoutes = createRouter();

sharePageRoutes.get(FONT_PATH, sendFont);

for (const [collection, findContent] of Object.entries(findersByCollection)) {
  sharePageRoutes.get(`/share/${collection}/:id`, async (context, next) => {
    const { dependencies } = context.var;
    const locale = getPageLocale(context);
    const id = Id.safeParse(context.req.param('id')).data;
    const content = id && (await findContent(dependencies, id, locale));
    if (!content) return next();

    const link = { publicUrl: dependencies.getPublicUrl(), path: `${collection}/${id}` };
    return sendPage(context, renderSharePage(content, link, locale));
  });
}

// One page for missing, hidden and malformed, so that it reveals nothing about moderation.
sharePageRoutes.get('/share/*', context =>
  sendPage(context, renderNotFoundPage(getPageLocale(context)), 404)
);
