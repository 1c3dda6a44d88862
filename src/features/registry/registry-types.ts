import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Container from 'lucide-react-native/icons/container';
import Tags from 'lucide-react-native/icons/tags';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import { canAddRecord } from '@/data/commands/plan-limits';
import type { UserSession } from '@/data/session/user-session';
import type { RecordsByType } from '@/domain/records';
import type { ColorToken } from '@/theme/use-theme-colors';

export type RegistryType = 'truck' | 'trailer' | 'client' | 'driver' | 'category';
export type RegistryRecord = RecordsByType[RegistryType];

export const REGISTRY_SECTIONS: Record<RegistryType, { path: string; icon: LucideIcon; color: ColorToken }> = {
  truck: { path: '/registry/trucks', icon: Truck, color: 'freight' },
  trailer: { path: '/registry/trailers', icon: Container, color: 'fuel' },
  client: { path: '/registry/clients', icon: Building, color: 'toll' },
  driver: { path: '/registry/drivers', icon: UserRound, color: 'lodging' },
  category: { path: '/registry/categories', icon: Tags, color: 'food' },
};

export function getEditPath(type: RegistryType, id: string): string {
  return `${REGISTRY_SECTIONS[type].path}/${id}/edit`;
}

/** The Plan screen's path when the plan has no room for another active record of `type`; otherwise null. */
export function getUpgradePath(session: UserSession, type: RegistryType): string | null {
  const isLimited = type === 'truck' || type === 'driver';
  return isLimited && !canAddRecord(session, type) ? `/plan?reason=${type}s` : null;
}
