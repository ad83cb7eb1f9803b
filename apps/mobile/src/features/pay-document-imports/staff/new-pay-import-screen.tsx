import {
  addPeriodMonths,
  BYTES_PER_MEBIBYTE,
  FILE_RULES,
  getPeriod,
  MAX_PAY_IMPORT_PAGE_COUNT,
  PAY_DOCUMENT_KINDS,
  type PayDocumentKind,
} from '@relais/contracts';
import { router, useNavigation } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useRequestId } from '../../../api';
import {
  Column,
  Row,
  ScreenScrollView,
  SegmentedControl,
  SelectField,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { FilePrompt } from '../../imports/file-prompt';
import { ImportScreen } from '../../imports/import-screen';
import { usePeriodOptions } from '../../pay-documents/use-period-options';
import { PdfUploadButton } from './pdf-upload-button';

const FIELD_STYLE = { flexGrow: 1, flexBasis: 260 };

export function NewPayImportScreen(): ReactElement {
  const { t } = useTranslation('payImportsStaff');
  const { today, formatNumber } = useFormats();
  const { requestId } = useRequestId();
  const navigation = useNavigation();
  const periodOptions = usePeriodOptions();
  const createImport = useApiMutation('createPayImport');
  const [kind, setKind] = useState<PayDocumentKind>('payslip');
  const [period, setPeriod] = useState(addPeriodMonths(getPeriod(today), -1));

  async function startImport(fileIds: string[]): Promise<void> {
    const { id } = await createImport.mutateAsync({
      body: { id: requestId, kind, period, fileIds },
    });
    // Staff who left during a long upload find the import in the Pay section.
    if (navigation.isFocused()) router.replace(`/staff/pay/imports/${id}`);
  }

  const limits = t('limits', {
    size: FILE_RULES.pay_document_import.maxSizeBytes / BYTES_PER_MEBIBYTE,
    pageCount: formatNumber(MAX_PAY_IMPORT_PAGE_COUNT),
  });
  return (
    <ImportScreen overline={t('overline')} title={t('newTitle')} step="upload">
      <ScreenScrollView>
        <Row isWrapping gap={12}>
          <Column style={FIELD_STYLE}>
            <SegmentedControl
              options={PAY_DOCUMENT_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
              value={kind}
              onChange={setKind}
            />
          </Column>
          <Column style={FIELD_STYLE}>
            <SelectField
              label={t('period')}
              options={periodOptions}
              value={period}
              onChange={setPeriod}
            />
          </Column>
        </Row>
        <FilePrompt icon={Files} title={t('pickTitle')} message={t('pickMessage')} limits={limits}>
          <PdfUploadButton label={t('pickFiles')} onUploaded={startImport} />
        </FilePrompt>
      </ScreenScrollView>
    </ImportScreen>
  );
}
