import { once } from 'node:events';
import * as fs from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

import sirv from 'sirv';

import { filesAt, ROOT } from '../../scripts/tools';

/** A plain static host with its own copy of the build: no rewrite rule, and nothing cacheable. */
export class Host {
  private readonly folder = fs.mkdtempSync(join(tmpdir(), 'rummy-host-'));
  private readonly server = createServer(
    sirv(this.folder, {
      dev: true,
      onNoMatch: (_request, response) =>
        response
          .writeHead(404, { 'Content-Type': 'text/html' })
          .end(fs.readFileSync(join(this.folder, '404.html'))),
    }),
  );
  url = '';

  async start(): Promise<void> {
    const filter = (file: string) => !file.endsWith('.gz');
    fs.cpSync(join(ROOT, 'dist'), this.folder, { recursive: true, filter });
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://localhost:${(this.server.address() as { port: number }).port}`;
  }

  /** The addresses of the bundles, fonts, images and SQLite that the app can ask for. */
  parts(): string[] {
    return ['_expo', 'assets']
      .flatMap((folder) => filesAt(join(this.folder, folder)))
      .map((file) => `/${relative(this.folder, file).replaceAll('\\', '/')}`);
  }

  /** Replaces the build as a release does: every bundle has a new name and the old ones are gone. */
  release(): void {
    const id = fs.readFileSync(join(this.folder, 'build-id.txt'), 'utf8');
    const rename = (text: string) => text.replace(/-([0-9a-f]{32})\.js/g, '-next-$1.js');
    for (const file of filesAt(this.folder).filter((path) => /\.(js|html)$/.test(path))) {
      const text = rename(fs.readFileSync(file, 'utf8'))
        .replace(id, 'next')
        .replace('<html lang', '<html data-release="next" lang');
      fs.rmSync(file);
      fs.writeFileSync(rename(file), text);
    }
  }

  stop(): void {
    this.server.close();
    this.server.closeAllConnections();
    fs.rmSync(this.folder, { recursive: true, force: true });
  }
}
