import type { ReactElement } from 'react';
import { TripForm } from './form/trip-form';

export function NewTripScreen(): ReactElement {
  return <TripForm />;
}
