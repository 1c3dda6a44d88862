export interface DocumentFile {
  bytes: Buffer;
  mime: 'image/jpeg' | 'application/pdf';
}

export interface ReceiptContext {
  /** yyyy-MM-dd in the account's time zone. */
  today: string;
  /** Tells a Pix that the account received from one that it sent. */
  accountName: string;
}

export interface ReceiptRequest {
  subject: 'receipt';
  file: DocumentFile;
  context: ReceiptContext;
}

export interface LicenceRequest {
  subject: 'licence';
  file: DocumentFile;
}
