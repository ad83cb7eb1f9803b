import { createDocumentSchema, documentLabelSchema, type DocumentType } from '@relais/contracts';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  FormDateTimeField,
  FormTextField,
  IconText,
  useSchemaForm,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { useQueuedItems, useUploadQueue } from '../../offline/use-upload-queue';
import { useServices } from '../../runtime/use-services';
import { CaptureFlow } from '../capture/capture-flow';
import type { PageCapture } from '../capture/use-page-capture';
import { isSameDocument } from './document-entries';
import { DOCUMENT_TYPE_OPTIONS } from './document-type-options';

const formSchema = createDocumentSchema.pick(['label', 'expiresAt']);
const labelledFormSchema = formSchema.shape({ label: documentLabelSchema.required() });

interface DocumentCaptureProps {
  capture: PageCapture;
  type: DocumentType;
  label: string | undefined;
}

export function DocumentCapture({ capture, type, label }: DocumentCaptureProps): ReactElement {
  const { t } = useTranslation('documents');
  const { today } = useFormats();
  const { playHaptic } = useServices();
  const uploadQueue = useUploadQueue();
  const queuedItems = useQueuedItems('createDocument');
  const needsLabel = type === 'other' && !label;

  const form = useSchemaForm({
    schema: needsLabel ? labelledFormSchema : formSchema,
    defaultValues: { label: label ?? '', expiresAt: '' },
    async onSubmit(fields) {
      const document = { ...fields, type };
      await uploadQueue.enqueueItem({
        routeName: 'createDocument',
        createBody: (id, fileIds) => ({ ...document, id, fileIds }),
        uploads: { purpose: 'document', files: await capture.exportFiles() },
      });
      // An older unsent version would otherwise stay on the row, and could be sent after this one.
      for (const { id, body } of queuedItems) {
        if (isSameDocument(body, document)) await uploadQueue.removeItem(id);
      }
      playHaptic('success');
      if (needsLabel) router.setParams({ label: document.label });
      capture.closeCapture();
    },
  });
  const expiresAt = useWatch({ control: form.control, name: 'expiresAt' });

  return (
    <CaptureFlow
      capture={capture}
      title={label ?? t(`types.${type}`)}
      defaultGuideFormat={DOCUMENT_TYPE_OPTIONS[type].guideFormat}
      submission={form}
    >
      {needsLabel && (
        <FormTextField
          form={form}
          name="label"
          label={t('form.label')}
          placeholder={t('form.labelPlaceholder')}
        />
      )}
      <FormDateTimeField form={form} name="expiresAt" label={t('form.expiresAt')} isClearable />
      {expiresAt !== '' && expiresAt < today && (
        <Banner tone="warning" message={t('form.pastExpiry')} />
      )}
      <IconText icon={Lock} text={t('privacy')} />
    </CaptureFlow>
  );
}
