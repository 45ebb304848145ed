<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <script data-worker="">
      // SQLite starts on its thread while the app's scripts load, and db/browser/worker.ts takes it over.
      if (document.currentScript.dataset.worker) {
        window.earlyWorker = new Promise((resolve) => {
          const worker = new Worker(document.currentScript.dataset.worker);
          worker.addEventListener('message', () => resolve(worker), { once: true });
          worker.onerror = (event) => {
            event.preventDefault();
            worker.terminate();
            resolve();
          };
          // Any call makes it load its WebAssembly. This one touches no file.
          worker.postMessage({ type: 'isInTransaction', data: {} });
        }).catch(() => {});
      }
    </script>
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="theme-color" content="#F5EFE2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0E1613" media="(prefers-color-scheme: dark)" />
    <meta name="apple-mobile-web-app-title" content="Rummy Ledger" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      /* The themes' backgrounds, so that the page is the right colour before the app has loaded. */
      html {
        background: #f5efe2;
        color-scheme: light;
      }
      html[data-theme='dark'] {
        background: #0e1613;
        color-scheme: dark;
      }
      @media (prefers-color-scheme: dark) {
        html:not([data-theme='light']) {
          background: #0e1613;
          color-scheme: dark;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        /* Pulling down on the scores must not reload the page. */
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* Under the app, whose first screen covers it in the frame that it appears. */
      #splash {
        position: fixed;
        inset: 0;
        z-index: -1;
        width: 144px;
        height: 144px;
        margin: auto;
        contain: strict;
      }
      #not-loaded:not([hidden]) ~ #splash {
        display: none;
      }
      #not-loaded {
        max-width: 320px;
        margin: 30vh auto 0;
        padding: 0 16px;
        font:
          16px/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      /* The states of ui/Touchable, kept in CSS so that a press or a focus renders nothing. */
      [data-touchable] {
        cursor: pointer;
        touch-action: manipulation;
        user-select: none;
        -webkit-user-select: none;
      }
      [data-touchable][aria-disabled='true'] {
        pointer-events: none;
      }
      [data-touchable]:active {
        background-image: linear-gradient(var(--colors-pressed), var(--colors-pressed));
      }
      [data-touchable]:focus-visible {
        outline: 2px solid var(--colors-text);
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px var(--colors-surface);
      }
      /* ui/TapGuard puts this over the spot of a tap, above every sheet. */
      #tap-guard {
        position: fixed;
        top: 0;
        left: 0;
        z-index: 10000;
        width: 56px;
        height: 56px;
        border-radius: 50%;
        contain: strict;
        cursor: pointer;
        touch-action: manipulation;
        -webkit-tap-highlight-color: transparent;
      }
      textarea {
        field-sizing: content;
      }
    </style>
    <script>
      // The database opens too late for the first paint, so the app leaves a copy of the choice here.
      try {
        document.documentElement.dataset.theme = localStorage.getItem('rummy-ledger-theme');
      } catch {
        // Storage is blocked, which the app goes on to explain.
      }

      // With no stored version to fall back on, a half-uploaded site leaves the app unable to start.
      // The service worker takes over only once it has every file whole, whatever the HTTP cache holds.
      addEventListener('load', () => {
        if (document.documentElement.dataset.started) return;
        document.getElementById('not-loaded').hidden = false;
        if (!navigator.serviceWorker) return;
        navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
        const store = () =>
          navigator.serviceWorker
            .register('/sw.js')
            .then((registration) => registration.update())
            .catch(() => {})
            .then(() => setTimeout(store, 5000));
        store();
      });
    </script>
  </head>
  <body>
    <noscript>Rummy Score Ledger needs JavaScript. Turn it on and reload this page.</noscript>
    <p id="not-loaded" role="alert" hidden>
      Rummy Score Ledger did not load in full. Your games are untouched. Check the connection and
      leave this page open: it keeps trying.
    </p>
    <div id="splash" data-testid="splash" aria-hidden="true"><!-- scripts/mark.ts --></div>
    <div id="root"></div>
    <div id="tap-guard" data-testid="tap-guard" hidden onmousedown="return false;"></div>
  </body>
</html>
