import type { LicenceFields } from '../../endpoints.ts';
import type { TextPage } from '../layout/text-box.ts';

export function extractLicence(pages: TextPage[]): LicenceFields {
  const licenceNumber = pages.flat().find((box) => /^\d{11}$/.test(box.text))?.text ?? null;
  return { name: null, licenceNumber, licenceCategory: null, licenceExpiry: null };
}
