import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useToasts } from '../../design-system';

export function ResendCodeButton({ sendCode }: { sendCode: () => Promise<void> }): ReactElement {
  const { t } = useTranslation('auth');
  const { showSuccess, showError } = useToasts();
  const { mutate, isPending } = useMutation({
    mutationFn: () => sendCode(),
    onSuccess: () => showSuccess(t('codeResent')),
    onError: showError,
  });
  return <Button variant="text" label={t('resendCode')} isLoading={isPending} onPress={mutate} />;
}
