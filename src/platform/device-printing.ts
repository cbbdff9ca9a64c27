import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { PAGE_MARGIN_POINTS, PAPER_DIMENSIONS } from '@/domain/paper';
import type { Services } from '@/services/services';

const IOS_PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const renderPdf: Services['renderPdf'] = async ({ html, paperSize }) => {
  const margin = PAGE_MARGIN_POINTS;
  const { uri } = await printToFileAsync({
    html,
    ...PAPER_DIMENSIONS[paperSize],
    // iOS only; Android takes its margins from the document's @page rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android only; without it the system font size scales the document.
    textZoom: 100,
  });
  return uri;
};

export async function printPdf(uri: string): Promise<void> {
  // Android opens its print dialog before it reads the file, and never reports a missing one.
  if (!new File(uri).exists) throw new Error(`Cannot print a missing file: ${uri}`);
  try {
    await printAsync({ uri });
  } catch (error) {
    const isCancelled =
      error instanceof Error && 'code' in error && error.code === IOS_PRINT_CANCELLED_CODE;
    if (!isCancelled) throw error;
  }
}
