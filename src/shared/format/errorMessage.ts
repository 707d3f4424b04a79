import { ApiError } from '../api';
import { i18n } from '../i18n';

/** Returns the text to show the user. A string is already such a text. */
export function getErrorMessage(error: unknown): string {
  if (typeof error === 'string') {
    return error;
  }
  if (!(error instanceof ApiError)) {
    return i18n.t('errors.unexpected');
  }
  if (error.isNetworkError) {
    return i18n.t('offline');
  }
  if (error.status === 403) {
    return i18n.t('errors.notAllowed');
  }
  return error.status >= 500 ? i18n.t('errors.unexpected') : error.message;
}
