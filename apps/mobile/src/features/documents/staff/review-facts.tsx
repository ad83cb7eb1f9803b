import {
  formatFullName,
  isRequiredDocumentType,
  summarizeDocuments,
  type DocumentRow,
  type StaffDocument,
} from '@relais/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  DateTimeField,
  IconText,
  Row,
  Section,
  StepProgress,
  Text,
  TextLink,
} from '../../../design-system';
import { useFormats } from '../../../i18n/use-formats';
import { useCurrentTime } from '../../../runtime/use-current-time';
import { getDisplayState, STATE_STYLES } from '../display-state';

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column accessible>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </Column>
  );
}

function RequiredChecklist({ rows }: { rows: DocumentRow[] }): ReactElement {
  const { t } = useTranslation(['documentsStaff', 'documents']);
  const currentTime = useCurrentTime();
  const requiredRows = rows.filter(({ type }) => isRequiredDocumentType(type));
  const { validCount } = summarizeDocuments(rows, currentTime);
  const progressText = t('position', { position: validCount, total: requiredRows.length });
  return (
    <Section isCompact title={t('file')} accessory={progressText}>
      <StepProgress
        stepCount={requiredRows.length}
        completedCount={validCount}
        label={progressText}
      />
      {requiredRows.map((row) => {
        const state = getDisplayState(row, currentTime);
        const name = t(`documents:types.${row.type}`);
        return (
          <Column
            key={row.type}
            accessible
            role="img"
            aria-label={`${name}, ${t(`documents:states.${state}`)}`}
          >
            <IconText
              icon={STATE_STYLES[state].icon}
              iconColor={STATE_STYLES[state].tone}
              color="text"
              text={name}
            />
          </Column>
        );
      })}
    </Section>
  );
}

interface ReviewFactsProps {
  document: StaffDocument;
  /** The date that an approval saves; the empty string for none. */
  expiresAt: string;
  onChangeExpiresAt: (expiresAt: string) => void;
}

export function ReviewFacts({
  document,
  expiresAt,
  onChangeExpiresAt,
}: ReviewFactsProps): ReactElement {
  const { t } = useTranslation(['documentsStaff', 'documents']);
  const { formatDate, today } = useFormats();
  const { type, status, user } = document;
  return (
    <Column gap={8}>
      <Row justify="space-between" isWrapping>
        <Text role="heading" variant="bodyStrong">
          {t('compare')}
        </Text>
        <TextLink
          label={t('openProfile')}
          onPress={() => router.push(`/staff/people/${user.id}`)}
        />
      </Row>
      <Fact label={t('name')} value={formatFullName(user)} />
      {type === 'address' && !!user.postcode && (
        <Fact label={t('postcode')} value={user.postcode} />
      )}
      <Fact label={t('requirement')} value={t(`requirements.${type}`)} />
      {status === 'pending' ? (
        <DateTimeField
          isClearable
          label={t('expiresAt')}
          placeholder={t('noExpiry')}
          hint={expiresAt && expiresAt < today ? t('documents:form.pastExpiry') : undefined}
          value={expiresAt}
          onChange={onChangeExpiresAt}
        />
      ) : (
        <Fact
          label={t('expiresAt')}
          value={document.expiresAt ? formatDate(document.expiresAt, 'dateLong') : t('noExpiry')}
        />
      )}
      <RequiredChecklist rows={document.userDocuments} />
    </Column>
  );
}
