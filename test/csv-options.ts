import type { CsvOptions } from '@/domain/entries-csv';
import type { Language } from '@/domain/records';

/** Each header is its column's key. */
export function buildCsvOptions(language: Language, overrides: Partial<CsvOptions> = {}): CsvOptions {
  return {
    language,
    timeZone: 'America/Sao_Paulo',
    headers: {
      date: 'date',
      time: 'time',
      kind: 'kind',
      category: 'category',
      amount: 'amount',
      route: 'route',
      plate: 'plate',
      client: 'client',
      driver: 'driver',
      placeName: 'place',
      liters: 'liters',
      note: 'note',
    },
    kindNames: { expense: 'Despesa', revenue: 'Receita' },
    getNames: () => ({ category: 'Combustível' }),
    ...overrides,
  };
}
