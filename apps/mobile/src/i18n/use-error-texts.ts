import {
  ApiError,
  NetworkError,
  parseFieldErrorMessage,
  type ErrorValues,
} from '@relais/contracts';
import { useTranslation } from 'react-i18next';

import { OfflineError } from '../api/create-app-client';

interface ErrorTexts {
  /** `values.context` selects the message `CODE_CONTEXT` when it exists. */
  translateErrorCode: (code: string, values?: ErrorValues) => string;
  translateError: (error: unknown) => string;
  /** Translates a yup message, `code` or `code:limit`. */
  translateFieldError: (message: string | undefined) => string | undefined;
}

export function useErrorTexts(): ErrorTexts {
  const { t } = useTranslation('errors');

  function translateErrorCode(code: string, values: ErrorValues = {}): string {
    return t([code, 'internal_error'], { replace: values, context: values.context?.toString() });
  }

  return {
    translateErrorCode,
    translateError(error) {
      if (error instanceof OfflineError) return translateErrorCode('offline');
      if (error instanceof NetworkError) return translateErrorCode('server_unreachable');
      return error instanceof ApiError
        ? translateErrorCode(error.code, error.values)
        : translateErrorCode('internal_error');
    },
    translateFieldError(message) {
      if (!message) return undefined;
      const { code, limit } = parseFieldErrorMessage(message);
      return t([code, 'invalid'], { limit });
    },
  };
}
