import { DEMO_LOGINS } from './demo-logins.ts';
import type { Commission } from './driver-settlements.ts';
import type { Vehicles } from './registry-records.ts';
import type { Itinerary } from './trip-schedule.ts';

export interface FleetMember extends Vehicles {
  id: string;
  name: string;
  /** null for a driver who has not used the invite code. */
  email: string | null;
  licenceNumber: string;
  /** Negative for an expired licence. */
  licenceDaysLeft: number;
  commission: Commission;
  itinerary: Omit<Itinerary, 'driverId' | 'truckId' | 'trailerId'>;
}

const RIO_VERDE = { town: 'Rio Verde/GO', clientId: 'cooperative' };
const RONDONOPOLIS = { town: 'Rondonópolis/MT', clientId: 'grain-trader' };
const NOVA_MUTUM = { town: 'Nova Mutum/MT', clientId: 'grain-trader' };
const SANTOS = { town: 'Santos/SP', clientId: 'fertilizer-importer' };
const PARANAGUA = { town: 'Paranaguá/PR', clientId: 'fertilizer-importer' };
const UBERLANDIA = { town: 'Uberlândia/MG', clientId: 'feed-mill' };
const GOIANIA = { town: 'Goiânia/GO', clientId: 'wholesaler' };
const CAMPINAS = { town: 'Campinas/SP', clientId: 'wholesaler' };
const CASCAVEL = { town: 'Cascavel/PR', clientId: 'feed-mill' };

export const FLEET_MEMBERS: FleetMember[] = [
  {
    id: 'carlos',
    ...DEMO_LOGINS.fleetDriver,
    licenceNumber: '88922091853',
    licenceDaysLeft: 1_100,
    commission: { commissionBasisPoints: 1_200, commissionBase: 'net_of_fuel' },
    truck: { plate: 'RBV2C48', model: 'Volvo FH 540', year: 2022 },
    trailer: { plate: 'PRT5A19', type: 'Bitrem graneleiro' },
    itinerary: {
      initialOdometerKm: 312_450,
      progress: 0.45,
      hasPlannedTrip: true,
      stops: [RIO_VERDE, SANTOS, RONDONOPOLIS],
    },
  },
  {
    id: 'patricia',
    name: 'Patrícia Lacerda',
    email: 'patricia@trecho.test',
    licenceNumber: '89650609057',
    licenceDaysLeft: 18,
    commission: { commissionBasisPoints: 800, commissionBase: 'gross' },
    truck: { plate: 'SCA9F03', model: 'DAF XF 530', year: 2023 },
    trailer: { plate: 'RCE1J66', type: 'Graneleiro' },
    itinerary: {
      initialOdometerKm: 168_900,
      progress: 0.81,
      hasPlannedTrip: false,
      stops: [RONDONOPOLIS, PARANAGUA, NOVA_MUTUM],
    },
  },
  {
    id: 'edson',
    name: 'Edson Prado',
    email: 'edson@trecho.test',
    licenceNumber: '58481428301',
    licenceDaysLeft: 540,
    commission: { commissionBasisPoints: 1_200, commissionBase: 'net_of_fuel' },
    truck: { plate: 'QTN6B72', model: 'Mercedes-Benz Actros 2651', year: 2020 },
    trailer: { plate: 'OMZ3D85', type: 'Sider' },
    itinerary: {
      initialOdometerKm: 498_120,
      progress: 0.24,
      hasPlannedTrip: false,
      stops: [CAMPINAS, RIO_VERDE, GOIANIA, UBERLANDIA],
    },
  },
  {
    id: 'sebastiao',
    name: 'Sebastião Queiroz',
    email: 'sebastiao@trecho.test',
    licenceNumber: '88400551805',
    licenceDaysLeft: -1,
    commission: { commissionBasisPoints: 800, commissionBase: 'gross' },
    truck: { plate: 'ONX4817', model: 'Scania R 440', year: 2017 },
    trailer: { plate: 'NKD2905', type: 'Caçamba' },
    itinerary: { initialOdometerKm: 841_700, progress: 1, hasPlannedTrip: false, stops: [PARANAGUA, CASCAVEL] },
  },
  {
    id: 'rafael',
    name: 'Rafael Dutra',
    email: null,
    licenceNumber: '02382641675',
    licenceDaysLeft: 1_600,
    commission: { commissionBasisPoints: 700, commissionBase: 'gross' },
    truck: { plate: 'RSD8G54', model: 'Volkswagen Meteor 28.460', year: 2021 },
    trailer: { plate: 'PQL0E42', type: 'Graneleiro' },
    itinerary: { initialOdometerKm: 274_030, progress: 1, hasPlannedTrip: true, stops: [UBERLANDIA, RIO_VERDE] },
  },
];
