export { useApiMutation } from './use-api-mutation';
export { useApiListQuery, useApiQuery } from './use-api-query';
export { useDebouncedValue } from './use-debounced-value';
export { useRequestId } from './use-request-id';
