let frame: HTMLIFrameElement | undefined;

/** Prints an HTML document from a frame that is out of sight, so that no popup can be blocked. */
export function printPage(html: string): void {
  frame?.remove();
  const next = (frame = document.createElement('iframe'));
  next.setAttribute('sandbox', 'allow-same-origin allow-modals');
  next.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  next.srcdoc = html;
  next.onload = () => next.contentWindow?.print();
  document.body.append(next);
}
