import { MAX_TIME_ENTRY_IMPORT_ROW_COUNT, TIME_ENTRY_IMPORT_FIELDS } from '@relais/contracts';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Row, ScreenScrollView, Section, Text } from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { FilePrompt } from '../../imports/file-prompt';
import { ImportScreen } from '../../imports/import-screen';
import { TableUploadButton } from './table-upload-button';
import { TemplateButton } from './template-button';

const EXAMPLE_CELLS = {
  payrollNumber: '0412',
  workDate: '08/01/2027',
  startTime: '8:30',
  endTime: '16h30',
  breakMinutes: '45',
};

export function NewTimeEntryImportScreen(): ReactElement {
  const { t } = useTranslation('timeEntryImportsStaff');
  const { formatNumber } = useFormats();
  return (
    <ImportScreen overline={t('overline')} title={t('title')} step="upload">
      <ScreenScrollView>
        <FilePrompt
          icon={FileSpreadsheet}
          title={t('pickTitle')}
          message={t('pickMessage')}
          limits={t('limits', { rowCount: formatNumber(MAX_TIME_ENTRY_IMPORT_ROW_COUNT) })}
        >
          <TableUploadButton label={t('pickFile')} />
        </FilePrompt>
        <Section title={t('columnsTitle')}>
          <Card>
            <Row isWrapping gap={8} align="stretch">
              {TIME_ENTRY_IMPORT_FIELDS.map((field) => (
                <Column
                  key={field}
                  accessible
                  fill="surfaceMuted"
                  radius="input"
                  padding={12}
                  style={{ flexGrow: 1 }}
                >
                  <Text variant="labelStrong">{t(`columns.${field}`)}</Text>
                  <Text variant="label" color="textSecondary">
                    {EXAMPLE_CELLS[field]}
                  </Text>
                </Column>
              ))}
            </Row>
            <TemplateButton />
          </Card>
        </Section>
      </ScreenScrollView>
    </ImportScreen>
  );
}
