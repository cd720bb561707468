// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import alerts from './en/alerts.json';
import common from './en/common.json';
import errors from './en/errors.json';
import intelligence from './en/intelligence.json';
import legal from './en/legal.json';
import market from './en/market.json';
import news from './en/news.json';
import portfolio from './en/portfolio.json';
import premium from './en/premium.json';
import whales from './en/whales.json';

const en = {
  account,
  alerts,
  common,
  errors,
  intelligence,
  legal,
  market,
  news,
  portfolio,
  premium,
  whales,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  resources: { en },
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});
