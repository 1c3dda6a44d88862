/** Patterns for folded text: `merchant` for the issuer's name, `items` for the rest of the document. */
interface CategoryWords {
  categoryId: string;
  merchant: RegExp;
  items: RegExp;
}

/** Each of the space-separated words must start a word of the text; `_` stands for an optional space. */
function createWordPattern(...lines: string[]): RegExp {
  const words = lines.join(' ').replaceAll(' ', '|').replaceAll('_', ' ?');
  return new RegExp(`(?<![a-z])(?:${words})`, 'g');
}

export const FUEL_PRODUCT_PATTERN =
  /d[il1]e[s5]e[l1i]|ga[s5][o0][l1i]{2}na|etan[o0]l|alcool (hidr|comum)|\bgnv\b|\b(od ?b?|b) ?s-? ?(10|500)\b|\bs-?(10|500)\b(?=.*\slt?\b)/;
export const ARLA_PATTERN = /\bar[l1i]a(?![a-z])/;
/** Parts and additives that are named after a fuel. */
export const FUEL_ACCESSORY_PATTERN = /filtro|aditivo\b|bomba d|bico inj|tampa|mangueira|lubrif|motor|15w|galao/;
export const FUEL_STATION_PATTERN = /(?<!im|com)posto|combusti|petroleo/;
export const FREIGHT_PATTERN = /frete|transport|logistic|\bcargas?\b|\bct-?e\b|\bciot\b|viagem|carreto/;

export const EXPENSE_CATEGORY_WORDS: CategoryWords[] = [
  {
    categoryId: 'toll',
    merchant: createWordPattern('autopista rodovias ecovias sem_parar conectcar veloe'),
    items: createWordPattern('pedagio'),
  },
  {
    categoryId: 'lodging',
    merchant: createWordPattern('hotel hoteis pousada motel hostel dormitorio hospedaria'),
    items: createWordPattern('diaria hospedagem pernoite hospede check.?out'),
  },
  {
    categoryId: 'maintenance',
    merchant: createWordPattern(
      'auto_pecas pecas borracharia oficina mecanica pneus auto_eletric molas retifica truck_center auto_center',
      'recapa lava_jato lava_rapido guincho funilaria freios diesel lubrificantes',
    ),
    items: createWordPattern(
      'pneu recapagem borracharia alinhamento balanceamento lubrific lubrax filtro_de_(?:oleo|ar|comb) filtro_(?:diesel|comb)',
      'troca_de_oleo oleo_(?:de_)?motor 15w graxa freio embreagem amortecedor rolamento correia radiador retentor',
      'abracadeira servicos?_mecanic lavagem guincho cuica farol tacografo virabrequim bico_injetor camara_de_ar',
    ),
  },
  {
    categoryId: 'food',
    merchant: createWordPattern(
      'restaurant churrasc lanch padaria panific pizza [a-z]*[mnh]ercad(?:os?\\b(?!_pago|_livre)|inho) mercearia cafe bar\\b grill',
      'aliment atacad hortifrut acougue conveniencia pastel burger cantina emporio sorvet petisc bebidas carrefour assai',
    ),
    items: createWordPattern(
      'refeic almoco janta marmit prato buffet self_service rodizio lanche salgad pastel coxinha pizza sanduic x-',
      'pao\\b paes cafe leite agua\\b refri coca guarana suco cerveja chopp arroz feij acucar carne frango file\\b',
      'queijo presunto linguica batata banana tomate cebola ovos?\\b bisc bolacha bolo choc tapioca macarr iogurte',
      'manteiga margarina farinha molho porcao picanha sorvete acai couvert sobremesa [a-z]*burg',
    ),
  },
];
