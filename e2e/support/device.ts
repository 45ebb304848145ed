import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type BrowserContext, chromium, type LaunchOptions, type Page } from '@playwright/test';

/** A browser with a profile on disk, which can be killed and started again like a phone's app. */
export class Device {
  private readonly profile = mkdtempSync(join(tmpdir(), 'rummy-profile-'));
  private running?: { context: BrowserContext; pid: number };

  constructor(
    private readonly options: LaunchOptions,
    private readonly onPageError: (error: Error) => void,
  ) {}

  /** Starts the browser on this device's profile and opens the app at `path`. */
  async launch(path = '/'): Promise<Page> {
    const context = await chromium.launchPersistentContext(this.profile, this.options);
    context.on('weberror', (event) => this.onPageError(event.error()));
    // Asked now, so that nothing delays the signal later.
    const session = await context.browser()!.newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    this.running = { context, pid: processInfo.find(({ type }) => type === 'browser')!.id };

    const page = context.pages()[0] ?? (await context.newPage());
    await page.goto(path);
    return page;
  }

  /** Sends SIGKILL at once, so that nothing gets a chance to flush. */
  async kill(): Promise<void> {
    const { context, pid } = this.running!;
    this.running = undefined;
    const closed = context.waitForEvent('close');
    // Playwright gives the browser a process group of its own, so this ends its renderers too.
    process.kill(process.platform === 'win32' ? pid : -pid, 'SIGKILL');
    await closed;
  }

  /** Closes the browser in the ordinary way, keeping the profile. */
  async quit(): Promise<void> {
    await this.running?.context.close();
    this.running = undefined;
  }

  async dispose(): Promise<void> {
    await this.quit();
    rmSync(this.profile, { recursive: true, force: true, maxRetries: 5 });
  }
}
