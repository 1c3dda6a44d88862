import assistant from './en/assistant.json';
import auth from './en/auth.json';
import common from './en/common.json';
import entries from './en/entries.json';
import errors from './en/errors.json';
import history from './en/history.json';
import home from './en/home.json';
import media from './en/media.json';
import payments from './en/payments.json';
import plan from './en/plan.json';
import registry from './en/registry.json';
import reports from './en/reports.json';
import settings from './en/settings.json';
import settlements from './en/settlements.json';
import trips from './en/trips.json';

export const english = {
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
