import { extractPdfText } from '../pdf/pdf-text.ts';
import { serveRequests } from './worker-protocol.ts';

serveRequests(({ bytes }) => extractPdfText(bytes));
