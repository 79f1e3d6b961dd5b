import { Router } from 'express';
import { APP_SCHEME, OPEN_IN_APP_PATH } from '@turboprop/domain';
import { DARK, LIGHT, type Palette } from '@turboprop/report/drawing';
import { notFound } from '../http.ts';
import type { Services } from '../services.ts';

const colours = ({ ground, text, accent, onAccent }: Palette) =>
  `body{background:${ground};color:${text}} a{color:${accent}} #app{background:${accent};color:${onAccent}}`;

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Sign in to Turboprop Planner</title>
<style>
body{font:17px/1.4 system-ui,sans-serif;margin:0}
main{max-width:420px;margin:15vh auto;padding:16px}
a{display:block;padding:13px;border-radius:12px;font-weight:600;text-align:center;text-decoration:none}
${colours(LIGHT)}
@media (prefers-color-scheme:dark){${colours(DARK)}}
</style>
<main>
<h1>Turboprop Planner</h1>
<p><a id="app" href="${APP_SCHEME}://app/sign-in">Open the app</a></p>
<p>If it does not open, copy this page’s address and choose “Paste a sign-in link” in the app.</p>
<p><a href="/app/sign-in">Sign in with this browser instead</a></p>
</main>
<script src="${OPEN_IN_APP_PATH}.js"></script>
</html>`;

/** Only the browser has the token, since it is in the fragment. */
const SCRIPT = `const pass = () => { for (const link of document.links) link.hash = location.hash; };
pass();
addEventListener('hashchange', pass);`;

/**
 * Where a phone's sign-in link leads. With the association files the system opens the app at once;
 * without them, or in a mail client's own browser, the page does, and spends nothing.
 */
export function createAppLinksRouter({ config }: Services): Router {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = config;
  return Router()
    .get(OPEN_IN_APP_PATH, (_req, res) => void res.type('html').send(PAGE))
    .get(`${OPEN_IN_APP_PATH}.js`, (_req, res) => void res.type('js').send(SCRIPT))
    .get('/.well-known/apple-app-site-association', (_req, res) => {
      if (!APPLE_TEAM_ID) throw notFound();
      const appIDs = [`${APPLE_TEAM_ID}.${APP_ID}`];
      res.json({ applinks: { details: [{ appIDs, components: [{ '/': OPEN_IN_APP_PATH }] }] } });
    })
    .get('/.well-known/assetlinks.json', (_req, res) => {
      if (!ANDROID_CERT_SHA256) throw notFound();
      res.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: APP_ID,
            sha256_cert_fingerprints: ANDROID_CERT_SHA256,
          },
        },
      ]);
    });
}
