import { secureHeaders } from 'hono/secure-headers';

const SELF = "'self'";
const LOCAL = [SELF, 'blob:', 'data:'];

/** pdf.js runs in a blob worker, SQLite in WebAssembly, and react-native-web writes inline styles. */
export const securityHeaders = secureHeaders({
  // Whatever terminates TLS owns that promise; this server speaks plain HTTP.
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    defaultSrc: [SELF],
    scriptSrc: [SELF, "'wasm-unsafe-eval'", 'blob:'],
    workerSrc: [SELF, 'blob:'],
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: LOCAL,
    fontSrc: LOCAL,
    connectSrc: LOCAL,
    objectSrc: ["'none'"],
    baseUri: [SELF],
    formAction: [SELF],
    frameAncestors: ["'none'"],
  },
});
