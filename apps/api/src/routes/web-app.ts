import { sep } from 'node:path';
import express, { Router } from 'express';
import { HttpError, notFound } from '../http.ts';

/** Expo puts a hash of the content in the name of every file under these folders. */
const HASHED = ['_expo', 'assets'];

/** The app's web build. It does its own routing under /app. */
export function createWebAppRouter(webDir: string): Router {
  const files = express.static(webDir, {
    index: false,
    redirect: false,
    // pnpm's folder names, which start with a dot, end up in the paths of fonts and images.
    dotfiles: 'allow',
    setHeaders(res, path) {
      const hashed = HASHED.some((folder) => path.startsWith(webDir + sep + folder + sep));
      res.setHeader('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  return Router()
    .get(['/', '/app{/*screen}'], (_req, res, next) => {
      res.sendFile(
        'index.html',
        { root: webDir, headers: { 'Cache-Control': 'no-cache' } },
        (error) => {
          if (error && !res.headersSent)
            next(new HttpError(404, 'The web app has not been built.'));
        },
      );
    })
    .use(files)
    .use([...HASHED.map((folder) => `/${folder}`), '/favicon.ico'], () => {
      throw notFound();
    });
}
