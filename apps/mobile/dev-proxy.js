const { request } = require('node:http');

const OPEN_PATHS = /^\/(auth|share|open|health)\//;

/** The web app calls its own origin, so in development Metro passes those calls on to the server. */
module.exports = (req, res, next) => {
  if (!req.headers.authorization && !OPEN_PATHS.test(req.url)) return next();
  const { method, url: path, headers } = req;
  const port = process.env.PORT ?? 3000;
  const call = request({ host: '127.0.0.1', port, method, path, headers }, (reply) =>
    reply.pipe(res.writeHead(reply.statusCode, reply.headers)),
  );
  req.pipe(call.on('error', () => res.destroy()));
};
