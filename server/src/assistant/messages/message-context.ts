import type { Position } from '../../cities/find-city.ts';
import type { ExtractedEntry } from '../extracted-entry.ts';

export interface CustomCategory {
  id: string;
  name: string;
  kind: ExtractedEntry['kind'];
}

export interface MessageContext {
  /** Both languages are always understood; this one only decides how a numeric date such as 03/04 is read. */
  language: 'pt-BR' | 'en';
  /** yyyy-MM-dd in the account's time zone. */
  today: string;
  /** The sender's position, which chooses between cities of one name. */
  position: Position | null;
  customCategories: readonly CustomCategory[];
}
