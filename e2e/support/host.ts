import { once } from 'node:events';
import * as fs from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

import sirv from 'sirv';

import { writeServiceWorker } from '../../scripts/service-worker';
import { filesAt, ROOT } from '../../scripts/tools';

/** A plain static host with its own copy of the build: no rewrite rule, and nothing cacheable. */
export class Host {
  private readonly folder = fs.mkdtempSync(join(tmpdir(), 'rummy-host-'));
  private readonly files = sirv(this.folder, { dev: true });
  private readonly server = createServer((request, response) => {
    if (this.isCareless && /^\/(_expo|assets)\//.test(request.url!)) {
      response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
    }
    this.files(request, response, () =>
      response
        .writeHead(this.isCareless ? 200 : 404, { 'Content-Type': 'text/html' })
        .end(fs.readFileSync(join(this.folder, '404.html'))),
    );
  });
  url = '';
  /** Passes the page off as any missing file, and has every answer for a part cached for good. */
  isCareless = false;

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
  async release(): Promise<void> {
    const rename = (text: string) => text.replace(/-([0-9a-f]{32})\.js/g, '-next-$1.js');
    fs.rmSync(join(this.folder, 'sw.js'));
    for (const file of filesAt(this.folder).filter((path) => /\.(js|html)$/.test(path))) {
      const text = rename(fs.readFileSync(file, 'utf8'));
      fs.rmSync(file);
      fs.writeFileSync(rename(file), text.replace('<html lang', '<html data-release="next" lang'));
    }
    await writeServiceWorker(this.folder, 'next');
  }

  /** Takes a file away, or leaves what `instead` makes of it. Gives the way to finish its upload. */
  holdBack(name: RegExp, instead?: (whole: Buffer) => Buffer | string): () => void {
    const file = filesAt(this.folder).find((path) => name.test(path))!;
    const whole = fs.readFileSync(file);
    if (instead) fs.writeFileSync(file, instead(whole));
    else fs.rmSync(file);
    return () => fs.writeFileSync(file, whole);
  }

  stop(): void {
    this.server.close();
    this.server.closeAllConnections();
    fs.rmSync(this.folder, { recursive: true, force: true });
  }
}
