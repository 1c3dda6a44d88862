import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TripLoader } from './components/trip-loader';
import { TripForm } from './form/trip-form';

export function EditTripScreen(): ReactElement {
  const { t } = useTranslation();
  return <TripLoader title={t('trips.form.editTitle')} component={TripForm} />;
}
