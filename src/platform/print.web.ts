let frame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog, which saves a PDF and names it after the page's title. */
export async function printPdf(_name: string, html: string): Promise<void> {
  // No event says for certain that a dialog has finished with its frame, so it stays until the next.
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  page.setAttribute('sandbox', ['allow-same-origin', 'allow-modals'].join(' '));
  Object.assign(page.style, {
    position: 'fixed',
    width: 0,
    height: 0,
    border: 0,
    visibility: 'hidden',
  });
  page.srcdoc = html;
  await new Promise((resolve) => {
    page.onload = resolve;
    document.body.append(page);
  });
  page.contentWindow?.print();
}
