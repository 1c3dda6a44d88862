import { removeStateSuffix } from './cities';
import type { Trip } from './records';

/** "Sorriso → Santos". */
export function formatRouteName({ originName, destName }: Pick<Trip, 'originName' | 'destName'>): string {
  return `${removeStateSuffix(originName)} → ${removeStateSuffix(destName)}`;
}
