import { DIST, serveBuild } from "./browser";

// A browser keeps one diary for each address, so the port is fixed. It is not the development server's, where
// the service worker would go on answering with this build.
const PORT = Number(process.env.PORT ?? 8140);

void serveBuild(DIST, PORT).then(({ url }) => console.log(`The diary is at ${url}`));
