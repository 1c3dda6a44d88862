import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/card';
import { useCommand } from '@/components/use-command';
import { usePreferences } from '@/data/hooks/use-preferences';
import { useAccount } from '@/data/hooks/use-session';
import { ChoiceRow } from './settings-row';
import { TimeZoneRow } from './time-zone-row';

const LANGUAGES = ['system', 'pt-BR', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function PreferencesCard(): ReactElement {
  const { t } = useTranslation();
  const { runCommand } = useCommand();
  const { language, theme, setPreferences } = usePreferences();
  const isOwner = useAccount().user.role === 'owner';
  return (
    <ListCard>
      <ChoiceRow
        icon={Languages}
        title={t('settings.language.title')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
        value={language}
        onSelect={(value) => runCommand(() => setPreferences({ language: value }))}
      />
      <ChoiceRow
        icon={SunMoon}
        title={t('settings.theme.title')}
        options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={theme}
        onSelect={(value) => runCommand(() => setPreferences({ theme: value }))}
      />
      {isOwner && <TimeZoneRow />}
    </ListCard>
  );
}
