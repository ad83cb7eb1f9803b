import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../design-system';
import { CameraStep } from './camera/camera-step';
import type { GuideFormat } from './crop-geometry';
import { ImportSourceSheet } from './import-source-sheet';
import { ReviewStep, type CaptureSubmission } from './review/review-step';
import type { PageCapture } from './use-page-capture';

interface CaptureFlowProps {
  capture: PageCapture;
  /** The name of what is captured. */
  title: string;
  defaultGuideFormat: GuideFormat;
  submission: CaptureSubmission;
  /** Fields under the page editor. */
  children?: ReactNode;
}

export function CaptureFlow({
  capture,
  title,
  defaultGuideFormat,
  submission,
  children,
}: CaptureFlowProps): ReactElement {
  const { t } = useTranslation('capture', { keyPrefix: 'discard' });
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { step, pages, pageIndex } = capture;
  const reviewedPage = step === 'review' ? pages[pageIndex] : undefined;

  function leaveStep(): void {
    if (pages.length === 0) capture.closeCapture();
    else if (step === 'camera') capture.openReview(Math.min(pageIndex, pages.length - 1));
    else setIsConfirmingDiscard(true);
  }

  // Android's back button and the iOS back gesture leave the step, not the screen that hosts it.
  usePreventRemove(true, leaveStep);

  return (
    <>
      {reviewedPage ? (
        <ReviewStep
          capture={capture}
          page={reviewedPage}
          title={title}
          submission={submission}
          onBack={leaveStep}
        >
          {children}
        </ReviewStep>
      ) : (
        <CameraStep
          capture={capture}
          title={title}
          defaultGuideFormat={defaultGuideFormat}
          onImport={() => setIsChoosingSource(true)}
          onBack={leaveStep}
        />
      )}
      <ImportSourceSheet
        isOpen={isChoosingSource}
        onSelect={capture.importPages}
        onClose={() => setIsChoosingSource(false)}
      />
      <ConfirmationSheet
        isOpen={isConfirmingDiscard}
        title={t('title')}
        message={t('message', { count: pages.length })}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
        onConfirm={capture.closeCapture}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
