const SORRISO_TO_RONDONOPOLIS = `Sorriso/MT, Lucas do Rio Verde/MT, Nova Mutum/MT, Nobres/MT, Rosário Oeste/MT,
  Jangada/MT, Várzea Grande/MT, Cuiabá/MT, Jaciara/MT, Juscimeira/MT, Rondonópolis/MT`;
const PEDRA_PRETA_TO_ALTO_ARAGUAIA = 'Pedra Preta/MT, Alto Garças/MT, Alto Araguaia/MT';
const LIMEIRA_TO_SANTOS = `Limeira/SP, Americana/SP, Campinas/SP, Jundiaí/SP, São Paulo/SP, São Bernardo do Campo/SP,
  Cubatão/SP, Santos/SP`;
const PONTA_GROSSA_TO_PARANAGUA = 'Ponta Grossa/PR, Campo Largo/PR, Curitiba/PR, Morretes/PR, Paranaguá/PR';

/** Freight corridors as their towns in driving order, each as "Name/UF". */
export const CORRIDORS = [
  // BR-163, BR-364, MS-306, BR-158, SP-320, SP-310, SP-330, SP-150
  `${SORRISO_TO_RONDONOPOLIS}, ${PEDRA_PRETA_TO_ALTO_ARAGUAIA}, Alto Taquari/MT, Chapadão do Sul/MS, Cassilândia/MS,
  Paranaíba/MS, Aparecida do Taboado/MS, Santa Fé do Sul/SP, Jales/SP, Fernandópolis/SP, Votuporanga/SP, Tanabi/SP,
  São José do Rio Preto/SP, Catanduva/SP, Matão/SP, Araraquara/SP, São Carlos/SP, Rio Claro/SP, ${LIMEIRA_TO_SANTOS}`,
  // BR-163, BR-267, BR-376, BR-277
  `${SORRISO_TO_RONDONOPOLIS}, Sonora/MS, Coxim/MS, Rio Verde de Mato Grosso/MS, São Gabriel do Oeste/MS,
  Bandeirantes/MS, Campo Grande/MS, Nova Alvorada do Sul/MS, Nova Andradina/MS, Nova Londrina/PR, Paranavaí/PR,
  Maringá/PR, Apucarana/PR, Mauá da Serra/PR, Ortigueira/PR, Imbaú/PR, ${PONTA_GROSSA_TO_PARANAGUA}`,
  // BR-364, BR-060, BR-452, BR-153, BR-365, BR-050, SP-330, SP-150
  `Rondonópolis/MT, ${PEDRA_PRETA_TO_ALTO_ARAGUAIA}, Mineiros/GO, Jataí/GO, Rio Verde/GO, Bom Jesus de Goiás/GO,
  Itumbiara/GO, Centralina/MG, Monte Alegre de Minas/MG, Uberlândia/MG, Uberaba/MG, Igarapava/SP, Orlândia/SP,
  Ribeirão Preto/SP, Porto Ferreira/SP, Pirassununga/SP, Araras/SP, ${LIMEIRA_TO_SANTOS}`,
  // BR-060, BR-153, BR-365
  `Rio Verde/GO, Acreúna/GO, Indiara/GO, Guapó/GO, Goiânia/GO, Hidrolândia/GO, Professor Jamil/GO, Morrinhos/GO,
  Itumbiara/GO, Centralina/MG, Monte Alegre de Minas/MG, Uberlândia/MG`,
  // BR-277, BR-373
  `Cascavel/PR, Guaraniaçu/PR, Laranjeiras do Sul/PR, Guarapuava/PR, Prudentópolis/PR, Imbituva/PR,
  ${PONTA_GROSSA_TO_PARANAGUA}`,
].map((corridor) => corridor.split(',').map((label) => label.trim()));
