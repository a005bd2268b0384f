/** Requests the bundle once, so that Metro's first build does not count toward a test's timeout. */
export default async function buildBundle(config) {
  const { baseURL } = config.projects[0].use;
  const html = await (await fetch(baseURL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)[1].replaceAll('&amp;', '&');
  const response = await fetch(new URL(bundlePath, baseURL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed with status ${response.status}: ${body}`);
}
