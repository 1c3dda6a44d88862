import type { components } from '@/api/generated/schema';

type Schemas = components['schemas'];

export type RecordType = Schemas['RecordType'];
export type EntryKind = Schemas['EntryKind'];
export type TripStatus = Schemas['TripStatus'];
export type PaymentType = Schemas['PaymentType'];
export type RouteGeometry = Schemas['RouteGeometry'];
export type Coordinates = Schemas['Coordinates'];
export type City = Schemas['City'];
export type Draft = Schemas['Draft'];
export type Account = Schemas['Account'];
export type Language = Schemas['Language'];

/** A record as screens see it: the outbox's change over the server's copy. */
type LocalRecord<Data> = Data & { id: string; updatedAt: string; syncState: 'pending' | 'synced' };

export type Truck = LocalRecord<Schemas['TruckRecord']>;
export type Trailer = LocalRecord<Schemas['TrailerRecord']>;
export type Client = LocalRecord<Schemas['ClientRecord']>;
export type Driver = LocalRecord<Schemas['DriverRecord']>;
export type Category = LocalRecord<Schemas['CategoryRecord']>;
export type Trip = LocalRecord<Schemas['TripRecord']>;
export type Entry = LocalRecord<Schemas['EntryRecord']>;
export type Attachment = LocalRecord<Schemas['AttachmentRecord']>;
export type Payment = LocalRecord<Schemas['PaymentRecord']>;
export type CashAdvance = LocalRecord<Schemas['CashAdvanceRecord']>;
export type Settlement = LocalRecord<Schemas['SettlementRecord']>;

export interface RecordsByType {
  truck: Truck;
  trailer: Trailer;
  client: Client;
  driver: Driver;
  category: Category;
  trip: Trip;
  entry: Entry;
  attachment: Attachment;
  payment: Payment;
  cashAdvance: CashAdvance;
  settlement: Settlement;
}
