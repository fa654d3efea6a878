import { manualBlob } from '@/lib/files/manualFiles.web';
import { openForText } from '@/lib/pdf/browserPdf';

import { blobExtractor } from '../extractor/blobExtractor';

export const appExtractor = blobExtractor(manualBlob, openForText);
