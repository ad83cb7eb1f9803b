import {
  createAdvanceAmountSchema,
  getWeekPeriod,
  parseAmountCents,
  requestAdvanceSchema,
  typedAmountSchema,
  type AdvanceEligibility,
  type RequestAdvanceRequest,
} from '@relais/contracts';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery, useRequestId } from '../../api';
import {
  FormSubmitButton,
  FormTextField,
  IconButton,
  IconText,
  ListSkeleton,
  QueryGate,
  Screen,
  ScreenScrollView,
  StaleDataNotice,
  UnsavedChangesGuard,
  useFormField,
  useSchemaForm,
} from '../../design-system';
import { useFormats } from '../../i18n/use-formats';
import { openPath } from '../../navigation/worker-tabs';
import { useAssignmentFormats } from '../assignments/use-assignment-formats';
import { AdvanceProgressCard } from './advance-cards';
import { AdvanceSentScreen } from './advance-sent-screen';
import { AmountField, getDefaultAmountText } from './amount-field';
import { CalculationCard } from './calculation-card';
import { DisabledReasonBanner } from './disabled-reason-banner';
import { RequestAdvanceButton } from './request-advance-button';

function RequestLayout({
  footer,
  children,
}: {
  footer: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('advances');
  return (
    <Screen
      title={t('request')}
      footer={footer}
      actions={
        <IconButton
          icon={RotateCcwClock}
          label={t('history')}
          onPress={() => openPath('/pay?tab=advances')}
        />
      }
    >
      <StaleDataNotice query={useApiQuery('getAdvanceEligibility')} />
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}

function WeekCalculation({ eligibility }: { eligibility: AdvanceEligibility }): ReactElement {
  const { t } = useTranslation('advances', { keyPrefix: 'calculation' });
  const period = useAssignmentFormats().formatPeriod(getWeekPeriod(eligibility.weekStart));
  return (
    <CalculationCard
      title={t('title', { period })}
      maximumLabel={t('maximum')}
      calculation={eligibility}
    />
  );
}

interface RequestFormProps {
  eligibility: AdvanceEligibility;
  onSubmit: (fields: Omit<RequestAdvanceRequest, 'id'>) => Promise<unknown>;
}

function RequestForm({ eligibility, onSubmit }: RequestFormProps): ReactElement {
  const { t } = useTranslation('advances');
  const { formatWholeEuros } = useFormats();
  const { eligibleMaxCents } = eligibility;
  const form = useSchemaForm({
    schema: requestAdvanceSchema.pick(['note']).shape({
      amountCents: createAdvanceAmountSchema(typedAmountSchema).max(
        eligibleMaxCents,
        `advance_above_maximum:${eligibleMaxCents / 100}`,
      ),
    }),
    defaultValues: { amountCents: getDefaultAmountText(eligibleMaxCents), note: '' },
    onSubmit,
  });
  const { value, errorMessage } = useFormField(form, 'amountCents');
  const amount = formatWholeEuros(parseAmountCents(value) || 0);

  return (
    <RequestLayout
      footer={
        <FormSubmitButton
          form={form}
          isDisabled={!!errorMessage}
          label={errorMessage ? t('request') : t('requestAmount', { amount })}
        />
      }
    >
      <AmountField
        value={value}
        onChange={(text) => form.setValue('amountCents', text, { shouldValidate: true })}
        maximumCents={eligibleMaxCents}
        errorMessage={errorMessage}
      />
      <WeekCalculation eligibility={eligibility} />
      <FormTextField form={form} name="note" label={t('note')} />
      <IconText text={t('hint')} />
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </RequestLayout>
  );
}

function DisabledRequestForm({ eligibility }: { eligibility: AdvanceEligibility }): ReactElement {
  return (
    <RequestLayout footer={<RequestAdvanceButton eligibility={eligibility} />}>
      <DisabledReasonBanner eligibility={eligibility} />
      {eligibility.openAdvance && <AdvanceProgressCard advance={eligibility.openAdvance} />}
      {eligibility.disabledReason !== 'feature_disabled' && (
        <WeekCalculation eligibility={eligibility} />
      )}
    </RequestLayout>
  );
}

export function AdvanceRequestScreen(): ReactElement {
  const { t } = useTranslation('advances');
  const { requestId } = useRequestId();
  const eligibilityQuery = useApiQuery('getAdvanceEligibility');
  const requestAdvance = useApiMutation('requestAdvance');
  const openAdvance = eligibilityQuery.data?.openAdvance;

  // When the response is lost, the next eligibility read still shows that the request arrived.
  const sentAdvance = openAdvance?.id === requestId ? openAdvance : requestAdvance.data;
  if (sentAdvance) return <AdvanceSentScreen advance={sentAdvance} />;
  return (
    <QueryGate
      query={eligibilityQuery}
      skeleton={<ListSkeleton heroHeight={170} rowCount={3} />}
      title={t('request')}
    >
      {(eligibility) =>
        eligibility.disabledReason ? (
          <DisabledRequestForm eligibility={eligibility} />
        ) : (
          <RequestForm
            eligibility={eligibility}
            onSubmit={(fields) =>
              requestAdvance.mutateAsync({ body: { ...fields, id: requestId } })
            }
          />
        )
      }
    </QueryGate>
  );
}
