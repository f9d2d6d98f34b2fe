import { serveDirectory } from './support/static-server';
import { exportWebApp } from './support/web-export';

/** Exports the app once for every worker. E2E_WEB_DIRECTORY names an existing export to reuse. */
export default async function startWebApp() {
  const existingDirectory = process.env.E2E_WEB_DIRECTORY;
  const webExport = existingDirectory ? null : await exportWebApp();
  const server = await serveDirectory(existingDirectory ?? webExport.directory);
  process.env.E2E_APP_URL = server.url;

  return async () => {
    await server.stop();
    await webExport?.remove();
  };
}
