/** Delays the page's requests for `url`. Resolves to `releaseRequests()`, which sends them and waits for their responses. */
export const holdRequests = async (page, url) => {
  const heldRoutes = [];
  let isHolding = true;
  await page.route(url, route =>
    isHolding ? heldRoutes.push(route) : route.continue(),
  );
  return () => {
    isHolding = false;
    return Promise.all(
      heldRoutes.map(async route => {
        await route.continue();
        await route.request().response();
      }),
    );
  };
};
