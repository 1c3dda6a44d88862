import type { ExtractedEntry } from '../../extracted-entry.ts';

interface CategoryVocabulary {
  categoryId: string;
  kind: ExtractedEntry['kind'];
  /** Folded, in the singular; plurals match too. The longest phrase wins across all categories. */
  nouns: string;
  /** Past-tense verbs that state a purchase by themselves. */
  verbs?: string;
  /** Words that decide the category only when no noun or verb does: "no posto", "troquei". */
  hints?: string;
}

/** A custom category named by one phrase of a group takes the whole group: "Lavagem" takes "lavei". */
export const OTHER_EXPENSE_SYNONYMS = [
  'lavagem, lavacao, lavada, lava jato, lava rapido, lavador, lavei, ducha no caminhao, truck wash, wash, washed',
  'estacionamento, estacionei, patio, parking',
  'chapa, ajudante, carga e descarga, descarga, helper, lumper, unloading',
  'multa, multado, infracao, fine, speeding ticket, fined',
  'seguro, seguradora, protecao veicular, insurance',
  'farmacia, remedio, drogaria, dipirona, pharmacy, medicine',
  'celular, telefone, recarga de celular, internet, phone, phone bill',
  'balsa, travessia, ferry',
  'imposto, ipva, licenciamento, dpvat, crlv, icms, tax',
  'parcela do caminhao, financiamento, prestacao, consorcio, loan',
  'rastreador, rastreamento, tracker',
  'banho, chuveiro, ducha, shower',
];

export const CATEGORY_VOCABULARIES: CategoryVocabulary[] = [
  {
    categoryId: 'fuel',
    kind: 'expense',
    nouns: `diesel, oleo diesel, s 10, s 500, s dez, combustivel, abastecimento, abastecida, gasolina, etanol, gnv,
      arla, arla 32, arla trinta e dois, tanque cheio, meio tanque, tanqueada, gasoleo, fuel, gasoline, petrol, adblue, def,
      full tank, fill up, fillup, refuel`,
    verbs: `abasteci, abastecemos, abasteceu, abastecido, tanqueei, tanquei, enchi o tanque, enchi os tanque, enchi tanque,
      completei o tanque, completei os tanque, filled up, filled the tank, refueled, refuelled, fueled, fuelled,
      topped up the tank, topped off`,
    hints:
      'posto, abastecer, completar, completei, enchi, tanque, bomba, frentista, gas, gas station, filled, topped up, tank, pumped',
  },
  {
    categoryId: 'toll',
    kind: 'expense',
    nouns: 'pedagio, praca de pedagio, free flow, conectcar, veloe, move mais, taggy, semparar, toll, tollbooth',
    hints: 'sem parar, praca, tag, cancela, ccr, ecovias, arteris, concessionaria da rodovia',
  },
  {
    categoryId: 'maintenance',
    kind: 'expense',
    nouns: `manutencao, oficina, mecanico, mecanica, borracheiro, borracharia, eletricista, auto eletrica, autoeletrica,
      autopeca, auto peca, conserto, reparo, revisao, retifica, mao de obra, guincho, reboque, socorro, funilaria, funileiro,
      lanternagem, pintura, solda, soldador, torneiro, tornearia, moleiro, alinhamento, balanceamento, geometria,
      cambagem, rodizio de pneu, lubrificacao, lubrificante, graxa, engraxada, engraxamento, regulagem, montagem,
      recapagem, recauchutagem, ressolagem, vulcanizacao, remendo, calibragem, pneu, estepe, camara de ar, roda,
      quinta roda, peca, freio, lona de freio, jogo de lona, rebite, pastilha, tambor, cuica, catraca, embreagem, plato, cambio,
      caixa de marcha, diferencial, carda, cardan, cruzeta, rolamento, cubo, retentor, mola, molejo, feixe,
      amortecedor, suspensao, bolsa de ar, bucha, pivo, terminal de direcao, barra de direcao, motor, turbina, turbo,
      bico, injetor, injecao, bomba injetora, bomba dagua, bomba d agua, bomba de, radiador, intercooler, mangueira,
      correia, junta, cabecote, compressor, valvula, sensor, modulo, chicote, fusivel, rele, bateria, alternador,
      arranque, farol, farois, lanterna, lampada, pra brisa, parabrisa, pra choque, parachoque, pra lama, paralama,
      retrovisor, palheta, limpador, escapamento, silencioso, buzina, chassi, ar condicionado, climatizador, filtro,
      aditivo, fluido, troca de oleo, troca do oleo, oleo de motor, oleo do motor, oleo motor, oleo do cambio,
      oleo de cambio, oleo hidraulico, oleo lubrificante, vazamento, parafuso, porca, prisioneiro, ponta de eixo, manga de eixo, balancim,
      tirante, coxim do motor, pistao, virabrequim, biela, bronzina, helice, ventoinha, termostato, tensor, polia,
      silicone, cubo de roda, pino rei, suspensor, rodoar, rodocalibrador, assoalho, engraxe, recape, desempeno,
      diagnostico, scanner, arrefecimento, catalisador, sapata, cilindro, servo, fechadura, macaneta, pisca, sinaleira,
      auto eletrico, lanterneiro, valvulina, freio motor, tanque furado, maintenance, repair, mechanic, workshop,
      garage, tire, tyre, puncture, retread, alignment, oil change, engine oil, motor oil, filter, fuel filter,
      fuel pump, diesel filter, brake, clutch, gearbox, transmission, engine, radiator, battery, batteries, alternator,
      starter, belt, hose, bearing, spring, shock absorber, suspension, headlight, bulb, windshield, windscreen, wiper,
      mirror, spare part, parts, welding, tow, towing, grease, coolant, injector, wheel, electrician`,
    verbs: `consertei, arrumei, soldei, engraxei, lubrifiquei, alinhei, balanceei, recapei, remendei, regulei, revisei,
      desempenei, retifiquei, calibrei, recauchutei, embuchei, consertado, consertou, consertaram, arrumado, arrumou,
      arrumaram, soldou, troquei o oleo, troquei oleo, completei o oleo, towed, fixed, repaired, welded, greased, serviced, changed the oil`,
    hints: `oleo, troquei, troca, trocar, arrumar, consertar, furo, eletrica, servico, vidro, concessionaria,
      trocou, trocaram, quebrou, estourou, furou, queimou, pifou, reformei, reforma, o eixo, do eixo, no eixo, pintei, oil,
      replaced, changed, service, fix, flat`,
  },
  {
    categoryId: 'food',
    kind: 'expense',
    nouns: `almoco, janta, jantar, jantinha, cafe, cafezinho, cafe da manha, lanche, lanchinho, merenda, comida, refeicao,
      refeicoes, alimentacao, boia, rango, marmita, marmitex, quentinha, prato feito, pf, prato, self service, buffet,
      churrasco, churras, padoca, churrascaria, espetinho, churrasquinho, baiao, galinhada, tropeiro, esfirra, empada, sanduba,
      hot dog, red bull, guarana, salgadinho, pao na chapa, sobremesa, bife na chapa, misto quente, x bacon, espeto, restaurante, lanchonete, padaria, salgado, coxinha, pastel,
      pasteis, pao, paes, pao de queijo, misto, sanduiche, hamburguer, x tudo, x salada, x burguer, xis, cachorro quente,
      pizza, sopa, caldo, feijoada, tapioca, cuscuz, pamonha, acai, sorvete, bolo, biscoito, bolacha, fruta, marmitao,
      suco, refri, refrigerante, coca, energetico, agua mineral, agua de coco, pingado, erva mate, a la minuta,
      food, meal, lunch, dinner, supper, breakfast, snack, coffee, sandwich, sandwiches, burger, restaurant, bakery,
      soda, juice, groceries, barbecue`,
    verbs: `almocei, almocamos, jantei, jantamos, lanchei, merendei, comi, rangei, ranguei, ate lunch, ate dinner,
      had lunch, had dinner, had breakfast`,
    hints: `almocar, comer, lanchar, mercado, supermercado, mercadinho, acougue, carne, arroz, frango, agua, gelo, bebida,
      cerveja, comercial, rancho, mantimento, conveniencia, rodizio, fome, leite, chocolate,
      doce, ovo, queijo, peixe, feijao, bife, galeto, chimarrao, terere, cantina, barzinho, water, drink, supermarket, eat`,
  },
  {
    categoryId: 'lodging',
    kind: 'expense',
    nouns: `hotel, hoteis, hotelzinho, pousada, motel, pensao, hospedagem, hospedaria, pernoite, dormitorio, dormida,
      dormir, pernoitar, dormi no patio, patio pra dormir, ibis,
      alojamento, pouso, estadia no hotel, estadia do hotel, estadia na pousada, lodging, hostel, inn, accommodation,
      guesthouse, guest house, airbnb, overnight stay`,
    verbs: 'pernoitei, hospedei',
    hints: 'diaria, quarto, dormi, pousei, posei, cama, room, slept, sleep, stayed, overnight, bed',
  },
  {
    categoryId: 'other',
    kind: 'expense',
    nouns: `${OTHER_EXPENSE_SYNONYMS.join(',')}, despachante, contador, agenciador, agenciamento, antt,
      sindicato, exame, toxicologico, cnh, consulta, dentista, medico, gorjeta, caixinha, cigarro, barbeiro, lavanderia,
      uber, taxi, passagem, pesagem, vistoria, cartorio, extintor, cinta, corda, luva, bota de seguranca, botina, salario,
      pensao alimenticia, corte de cabelo, cinta catraca, botijao, gas de cozinha, tip, laundry, cigarette, salary, rent`,
    hints: `descarregar, balanca, parcela, comissao, documento, recarga, lona, tacografo, lavar, taxa, tarifa, aluguel, mensalidade, fee, unload, ticket,
      installment, commission`,
  },
  {
    categoryId: 'freight',
    kind: 'revenue',
    nouns: `frete, fretinho, carta frete, carreto, adiantamento, estadia, saldo do frete, freight, haul, advance, detention,
      demurrage, waiting time, waiting pay`,
    hints: 'saldo, carga, viagem, entrega, mudanca, balance, load, delivery, trip',
  },
  {
    categoryId: 'other-revenue',
    kind: 'revenue',
    nouns: `reembolso, ressarcimento, restituicao, estorno, indenizacao, bonus, bonificacao, premio, cashback, venda,
      refund, reimbursement`,
    verbs: 'vendi, vendemos, reembolsaram, reembolsou, sold, refunded, reimbursed',
  },
];

/** After these words a subject tells when or why, not what was paid for: "depois do almoço", "parei pra jantar". */
export const CIRCUMSTANCE_PATTERN =
  /(?:^| )(?:(?:depois|antes|perto|hora|lado|frente|caminho|saida|volta) (?:d[aoe]|ao)|apos(?: [ao])?|passando [ao]|parei pra|sem|after|before|near|during|next to)(?: the)?$/;
