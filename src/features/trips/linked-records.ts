import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Container from 'lucide-react-native/icons/container';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import type { RecordsByType } from '@/domain/records';

/** The registry records that a trip refers to, each by its field `<type>Id`. */
export const LINKED_RECORD_TYPES = ['truck', 'trailer', 'client', 'driver'] as const;
export type LinkedRecordType = (typeof LINKED_RECORD_TYPES)[number];
export type LinkedRecord = RecordsByType[LinkedRecordType];

export const LINKED_RECORD_ICONS: Record<LinkedRecordType, LucideIcon> = {
  truck: Truck,
  trailer: Container,
  client: Building,
  driver: UserRound,
};

export function getLinkedRecordName(record: LinkedRecord): string {
  return 'plate' in record ? record.plate : record.name;
}
