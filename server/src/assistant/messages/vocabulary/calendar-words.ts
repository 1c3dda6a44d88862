/** Patterns for a day relative to today, by the number of days ago. Applied in order. */
export const RELATIVE_DAYS: [pattern: string, daysAgo: number][] = [
  ['trasanteontem|antes de anteontem', 3],
  ['anteontem|ante ontem|antes de ontem|(?:the )?day before yesterday|(?:the )?night before last', 2],
  ['ontem|yesterday|yesterdays|last night|noite passada', 1],
  ['hoje|today|todays|tonight|this (?:morning|afternoon|evening)|agora(?: pouco)?|agorinha|just now', 0],
  ['semana retrasada', 14],
  ['semana passada|last week', 7],
];

/** Indexed as `Date.getDay` counts: Sunday first. */
export const WEEKDAY_PATTERNS = [
  'domingo|sunday',
  'segunda|monday',
  'terca|tuesday',
  'quarta|wednesday',
  'quinta|thursday',
  'sexta|friday',
  'sabado|sab|saturday',
];

/** After these nouns "segunda" to "sexta" are ordinals. */
export const ORDINAL_NOUNS = String.raw`via|vez|parte|marcha|mao|linha|metade|<\S+:(?:parcela|prestacao|praca|viagem|carga|entrega|diaria)>`;

/** January first. */
export const MONTH_PATTERNS = [
  'janeiro|january|jan',
  'fevereiro|february|fev|feb',
  'marco|march|mar',
  'abril|april|abr|apr',
  'maio|may',
  'junho|june|jun',
  'julho|july|jul',
  'agosto|august|aug',
  'setembro|september|sep|sept',
  'outubro|october|oct',
  'novembro|november|nov',
  'dezembro|december|dec',
];
