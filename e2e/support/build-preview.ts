import { get } from 'node:http';
import { APP_URL } from './addresses';

/** Metro builds on the first request, which would otherwise count against the first flow's timeout. */
export default async function buildPreview() {
  const html = await (await fetch(APP_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)![1]!.replaceAll('&amp;', '&');
  // fetch gives up after five minutes without headers, which a cold build on two cores can take.
  await new Promise((resolve, reject) =>
    get(APP_URL + bundlePath, (response) => response.resume().on('end', resolve)).on('error', reject),
  );
}
