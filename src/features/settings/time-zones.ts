interface BrazilianZone {
  city: string;
  hoursFromBrasilia: number;
}

/** By IANA name. Brazil has had no daylight saving time since 2019, so the differences are fixed. */
export const BRAZILIAN_ZONES: Record<string, BrazilianZone | undefined> = {
  'America/Sao_Paulo': { city: 'Brasília, São Paulo', hoursFromBrasilia: 0 },
  'America/Cuiaba': { city: 'Cuiabá', hoursFromBrasilia: -1 },
  'America/Campo_Grande': { city: 'Campo Grande', hoursFromBrasilia: -1 },
  'America/Manaus': { city: 'Manaus', hoursFromBrasilia: -1 },
  'America/Porto_Velho': { city: 'Porto Velho', hoursFromBrasilia: -1 },
  'America/Boa_Vista': { city: 'Boa Vista', hoursFromBrasilia: -1 },
  'America/Rio_Branco': { city: 'Rio Branco', hoursFromBrasilia: -2 },
  'America/Eirunepe': { city: 'Eirunepé', hoursFromBrasilia: -2 },
  'America/Bahia': { city: 'Salvador', hoursFromBrasilia: 0 },
  'America/Recife': { city: 'Recife', hoursFromBrasilia: 0 },
  'America/Fortaleza': { city: 'Fortaleza', hoursFromBrasilia: 0 },
  'America/Maceio': { city: 'Maceió', hoursFromBrasilia: 0 },
  'America/Belem': { city: 'Belém', hoursFromBrasilia: 0 },
  'America/Santarem': { city: 'Santarém', hoursFromBrasilia: 0 },
  'America/Araguaina': { city: 'Palmas', hoursFromBrasilia: 0 },
  'America/Noronha': { city: 'Fernando de Noronha', hoursFromBrasilia: 1 },
};

/** "America/Argentina/Buenos_Aires" gives "Buenos Aires". */
export function formatTimeZoneName(timeZone: string): string {
  return BRAZILIAN_ZONES[timeZone]?.city ?? timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}

/** The phone's and the account's zones first, wherever they are, then the rest of Brazil's. */
export function listTimeZones(accountTimeZone: string, deviceTimeZone = accountTimeZone): string[] {
  return [...new Set([deviceTimeZone, accountTimeZone, ...Object.keys(BRAZILIAN_ZONES)])];
}
