import assistant from './pt-BR/assistant.json';
import auth from './pt-BR/auth.json';
import common from './pt-BR/common.json';
import entries from './pt-BR/entries.json';
import errors from './pt-BR/errors.json';
import history from './pt-BR/history.json';
import home from './pt-BR/home.json';
import media from './pt-BR/media.json';
import payments from './pt-BR/payments.json';
import plan from './pt-BR/plan.json';
import registry from './pt-BR/registry.json';
import reports from './pt-BR/reports.json';
import settings from './pt-BR/settings.json';
import settlements from './pt-BR/settlements.json';
import trips from './pt-BR/trips.json';

export const portuguese = {
  assistant,
  auth,
  common,
  entries,
  errors,
  history,
  home,
  media,
  payments,
  plan,
  registry,
  reports,
  settings,
  settlements,
  trips,
};
