import type { Services } from '@/services/services';

export interface SessionDependencies extends Pick<
  Services,
  'apiUrl' | 'fetch' | 'createId' | 'keyValueStorage' | 'tokenStorage' | 'fileStorage' | 'connectivity'
> {
  /** The phone's clock; `Date.now` by default. */
  getDeviceTimeMs?(): number;
}
