import { useCallback } from 'react';

import { commonDictionary } from '@/constants/i18n/common';
import { getErrorCode } from '@/domain/AppError';

import { useDictionary } from './useDictionary';

/** Returns a function that describes any thrown value in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { errors } = useDictionary(commonDictionary);
  return useCallback((error) => errors[getErrorCode(error)], [errors]);
}
