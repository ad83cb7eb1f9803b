import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureFlow } from '../capture/capture-flow';
import type { PageCapture } from '../capture/use-page-capture';
import { useEnqueueCv } from './use-enqueue-cv';

export function CvCapture({ capture }: { capture: PageCapture }): ReactElement {
  const { t } = useTranslation('cvs');
  const enqueueCv = useEnqueueCv();
  const { mutate, error, isPending } = useMutation({
    mutationFn: async () => enqueueCv(await capture.exportFiles()),
    onSuccess: capture.closeCapture,
  });
  return (
    <CaptureFlow
      capture={capture}
      title={t('title')}
      defaultGuideFormat="page"
      submission={{ submitForm: mutate, submitError: error, isSubmitting: isPending }}
    />
  );
}
