export { useTranslation } from 'react-i18next';

export { i18n, resolveLanguage, useLanguage, type Language } from './i18n';
export type { Translation } from './translation';
