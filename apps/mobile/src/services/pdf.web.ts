import type * as native from './pdf.ts';

let frame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog, which saves a PDF. expo-print would print the app's own page. */
export const offerPdf: typeof native.offerPdf = async (name, html) => {
  // Not every browser says when printing has ended, so a frame stays until the next replaces it.
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  page.title = name;
  page.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  page.srcdoc = html;
  await new Promise((resolve) => {
    page.onload = resolve;
    document.body.append(page);
  });
  page.contentWindow!.print();
};
