import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** iOS takes its margins from here, in points. Android takes them from the page's own style. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Prints a page to a PDF, and opens the share sheet with it. */
export async function offerPdf(name: string, html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, margins: MARGINS });
  const named = new File(Paths.cache, name);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: name,
  });
}
