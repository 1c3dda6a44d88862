const STATE_CAPITALS = `
  São Paulo/SP, Rio de Janeiro/RJ, Belo Horizonte/MG, Brasília/DF, Curitiba/PR, Porto Alegre/RS, Goiânia/GO,
  Salvador/BA, Recife/PE, Fortaleza/CE, Cuiabá/MT, Campo Grande/MS, Belém/PA, Manaus/AM, Vitória/ES,
  Florianópolis/SC, São Luís/MA, Maceió/AL, Natal/RN, João Pessoa/PB, Teresina/PI, Aracaju/SE, Palmas/TO,
  Porto Velho/RO, Rio Branco/AC, Macapá/AP, Boa Vista/RR`;

const FREIGHT_HUBS = `
  Santos/SP, Guarulhos/SP, Campinas/SP, Paranaguá/PR, Rondonópolis/MT, Sorriso/MT, Uberlândia/MG, Rio Verde/GO,
  Itajaí/SC, Feira de Santana/BA, Ribeirão Preto/SP, Anápolis/GO, Cascavel/PR, Ponta Grossa/PR, Maringá/PR,
  Londrina/PR, Rio Grande/RS, Joinville/SC, Contagem/MG, Betim/MG, Sinop/MT, Lucas do Rio Verde/MT, Nova Mutum/MT,
  Primavera do Leste/MT, Campo Verde/MT, Campo Novo do Parecis/MT, Sapezal/MT, Várzea Grande/MT, Tangará da Serra/MT,
  Barra do Garças/MT, Alto Araguaia/MT, Querência/MT, Água Boa/MT, Cáceres/MT, Dourados/MS, Três Lagoas/MS,
  Maracaju/MS, Chapadão do Sul/MS, Corumbá/MS, Ponta Porã/MS, Coxim/MS, Jataí/GO, Itumbiara/GO, Catalão/GO,
  Cristalina/GO, Aparecida de Goiânia/GO, Mineiros/GO, Luziânia/GO, Formosa/GO, Porangatu/GO, Uberaba/MG,
  Juiz de Fora/MG, Montes Claros/MG, Governador Valadares/MG, Ipatinga/MG, Pouso Alegre/MG, Extrema/MG,
  Sete Lagoas/MG, Patos de Minas/MG, Araguari/MG, Teófilo Otoni/MG, Varginha/MG, Paracatu/MG, Unaí/MG,
  Divinópolis/MG, Jundiaí/SP, Sorocaba/SP, Cubatão/SP, Paulínia/SP, São José do Rio Preto/SP,
  São José dos Campos/SP, São Bernardo do Campo/SP, Santo André/SP, Osasco/SP, Barueri/SP, Cajamar/SP, Bauru/SP,
  Piracicaba/SP, Limeira/SP, Americana/SP, Sumaré/SP, Araraquara/SP, São Carlos/SP, Rio Claro/SP, Franca/SP,
  Presidente Prudente/SP, Araçatuba/SP, Marília/SP, Ourinhos/SP, Taubaté/SP, Registro/SP, Aparecida/SP,
  Duque de Caxias/RJ, Resende/RJ, Volta Redonda/RJ, Campos dos Goytacazes/RJ, Macaé/RJ, Nova Iguaçu/RJ, Niterói/RJ,
  São Gonçalo/RJ, Serra/ES, Cariacica/ES, Vila Velha/ES, Viana/ES, Linhares/ES, Cachoeiro de Itapemirim/ES,
  Foz do Iguaçu/PR, Guarapuava/PR, São José dos Pinhais/PR, Araucária/PR, Toledo/PR, Campo Mourão/PR,
  Pato Branco/PR, Chapecó/SC, Blumenau/SC, Lages/SC, Criciúma/SC, Concórdia/SC, Navegantes/SC, Tubarão/SC,
  São Francisco do Sul/SC, Caxias do Sul/RS, Passo Fundo/RS, Canoas/RS, Pelotas/RS, Uruguaiana/RS, Santa Maria/RS,
  Vacaria/RS, Erechim/RS, Ijuí/RS, Cruz Alta/RS, Lajeado/RS, Vitória da Conquista/BA, Luís Eduardo Magalhães/BA,
  Barreiras/BA, Camaçari/BA, Juazeiro/BA, Itabuna/BA, Ilhéus/BA, Jequié/BA, Teixeira de Freitas/BA, Eunápolis/BA,
  Petrolina/PE, Caruaru/PE, Ipojuca/PE, Cabo de Santo Agostinho/PE, Jaboatão dos Guararapes/PE, Salgueiro/PE,
  Campina Grande/PB, Mossoró/RN, Arapiraca/AL, Itabaiana/SE, Juazeiro do Norte/CE, Sobral/CE, Maracanaú/CE,
  Caucaia/CE, Picos/PI, Parnaíba/PI, Imperatriz/MA, Balsas/MA, Açailândia/MA, Araguaína/TO, Gurupi/TO, Marabá/PA,
  Santarém/PA, Itaituba/PA, Barcarena/PA, Paragominas/PA, Parauapebas/PA, Redenção/PA, Castanhal/PA, Vilhena/RO,
  Ji-Paraná/RO, Ariquemes/RO, Cacoal/RO`;

/** "Name/UF" of the cities that lead the list, in order. The order breaks the tie between cities of one name. */
export const MAJOR_CITY_LABELS = `${STATE_CAPITALS},${FREIGHT_HUBS}`.split(',').map((label) => label.trim());
