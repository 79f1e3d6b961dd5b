import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Services } from '../services.ts';

export function securityHeaders({ config, publicUrl }: Services): RequestHandler {
  const secure = publicUrl.startsWith('https:');
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        frameSrc: ["'self'", 'blob:'],
        connectSrc: [
          "'self'",
          'data:',
          'blob:',
          ...(config.WEB_CONNECT_SRC.match(/[^\s,;]+/g) ?? []),
        ],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
    // Apple's sign-in window has to hand its answer back to the page that opened it.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: secure,
  });
}
