import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  ErrorBanner,
  Screen,
  ScreenScrollView,
  Text,
  ThemeProvider,
} from '../../../design-system';
import type { CapturedPage } from '../captured-pages';
import type { PageCapture } from '../use-page-capture';
import { PageActions } from './page-actions';
import { PageEditor } from './page-editor';

/** A SchemaForm satisfies it. */
export interface CaptureSubmission {
  submitForm: () => void;
  submitError: unknown;
  isSubmitting: boolean;
}

interface ReviewStepProps {
  capture: PageCapture;
  page: CapturedPage;
  title: string;
  submission: CaptureSubmission;
  onBack: () => void;
  children: ReactNode;
}

export function ReviewStep({
  capture,
  page,
  title,
  submission,
  onBack,
  children,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation('capture', { keyPrefix: 'review' });
  const hasOnlyImages = capture.pages.every(({ kind }) => kind === 'image');
  const footer = (
    <>
      <ErrorBanner error={submission.submitError} />
      <Button
        label={t(hasOnlyImages ? 'sendPages' : 'sendFiles', { count: capture.pages.length })}
        isLoading={submission.isSubmitting}
        onPress={submission.submitForm}
      />
    </>
  );
  return (
    <Screen title={t(`title.${page.kind}`)} footer={footer} onBack={onBack}>
      <ScreenScrollView>
        <ThemeProvider appearance="dark">
          <PageEditor capture={capture} page={page} />
        </ThemeProvider>
        <PageActions capture={capture} page={page} />
        <Column gap={2}>
          <Text role="heading" variant="titleSmall">
            {title}
          </Text>
          <Text color="textSecondary">{t('hint')}</Text>
        </Column>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}
