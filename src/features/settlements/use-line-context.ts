import { useTranslation } from 'react-i18next';
import { useCategoryName } from '@/components/use-category-name';
import { useDates } from '@/components/use-dates';
import { useUserSession } from '@/data/hooks/use-session';
import type { Driver } from '@/domain/records';
import { useLanguage } from '@/i18n/use-language';
import type { LineContext } from './settlement-lines';

export function useLineContext(driver: Driver): LineContext {
  const { t } = useTranslation();
  const { timeZone, todayKey } = useDates();
  const { records } = useUserSession();
  return { t, language: useLanguage(), timeZone, todayKey, records, driver, getCategoryName: useCategoryName() };
}
