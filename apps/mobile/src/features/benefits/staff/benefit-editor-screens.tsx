import {
  benefitFieldsSchema,
  formatPhoneNumber,
  MAX_BENEFIT_TEXT_LENGTH,
  type Benefit,
  type BenefitCategory,
} from '@relais/contracts';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery, useRequestId } from '../../../api';
import {
  ConfirmationSheet,
  FieldRow,
  FormScreen,
  FormSelectField,
  FormTextField,
  IconButton,
  QueryGate,
  useSchemaForm,
  type ScreenProps,
} from '../../../design-system';
import { navigateBack } from '../../../navigation/navigate-back';
import { NotFoundScreen } from '../../../navigation/not-found-screen';
import { useBenefitCategories } from '../benefit-categories';
import { BenefitPreview } from './benefit-preview';

interface BenefitFormProps extends Pick<ScreenProps, 'title' | 'actions'> {
  benefit: Partial<Benefit> & Pick<Benefit, 'id'>;
}

function BenefitForm({ benefit, ...screenProps }: BenefitFormProps): ReactElement {
  const { t } = useTranslation(['benefits', 'common']);
  const saveBenefit = useApiMutation('saveBenefit');
  const {
    id,
    category = '',
    title = '',
    summary = '',
    eligibility = '',
    url,
    phone,
    thresholdHours,
  } = benefit;
  const form = useSchemaForm({
    schema: benefitFieldsSchema,
    defaultValues: {
      category,
      title,
      summary,
      eligibility,
      url: url ?? '',
      phone: formatPhoneNumber(phone ?? ''),
      thresholdHours: String(thresholdHours ?? ''),
    },
    async onSubmit(body) {
      await saveBenefit.mutateAsync({ params: { id }, body });
      navigateBack();
    },
  });

  return (
    <FormScreen {...screenProps} form={form} submitLabel={t('common:save')}>
      <BenefitPreview {...useWatch({ control: form.control })} />
      <FieldRow minWidths={[220, 220]}>
        <FormSelectField
          form={form}
          name="category"
          label={t('editor.category')}
          options={useBenefitCategories()}
        />
        <FormTextField form={form} name="title" label={t('editor.title')} nextName="summary" />
      </FieldRow>
      <FormTextField
        form={form}
        name="summary"
        kind="multiline"
        label={t('editor.summary')}
        characterLimit={MAX_BENEFIT_TEXT_LENGTH}
      />
      <FormTextField
        form={form}
        name="eligibility"
        kind="multiline"
        label={t('editor.eligibility')}
        characterLimit={MAX_BENEFIT_TEXT_LENGTH}
      />
      <FormTextField
        form={form}
        name="thresholdHours"
        kind="integer"
        label={t('editor.thresholdHours')}
        hint={t('editor.thresholdHint')}
        nextName="url"
      />
      <FieldRow minWidths={[220, 220]}>
        <FormTextField form={form} name="url" kind="url" label={t('editor.url')} nextName="phone" />
        <FormTextField
          form={form}
          name="phone"
          kind="phone"
          autoComplete="off"
          label={t('editor.phone')}
          isLast
        />
      </FieldRow>
    </FormScreen>
  );
}

function DeleteBenefitButton({ benefit }: { benefit: Benefit }): ReactElement {
  const { t } = useTranslation('benefits', { keyPrefix: 'editor' });
  const deleteBenefit = useApiMutation('deleteBenefit');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon={Trash} label={t('delete')} onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('deleteTitle', { title: benefit.title })}
        message={t('deleteMessage')}
        confirmLabel={t('delete')}
        onConfirm={() =>
          deleteBenefit.mutateAsync({ params: { id: benefit.id } }).then(navigateBack)
        }
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function NewBenefitScreen(): ReactElement {
  const { t } = useTranslation('benefits');
  const { category } = useLocalSearchParams<{ category?: BenefitCategory }>();
  return (
    <BenefitForm
      title={t('editor.newTitle')}
      benefit={{ id: useRequestId().requestId, category }}
    />
  );
}

export function EditBenefitScreen(): ReactElement {
  const { t } = useTranslation('benefits');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={useApiQuery('listBenefits')} title={t('editor.editTitle')}>
      {({ items }) => {
        const benefit = items.find((item) => item.id === id);
        return benefit ? (
          <BenefitForm
            title={t('editor.editTitle')}
            benefit={benefit}
            actions={<DeleteBenefitButton benefit={benefit} />}
          />
        ) : (
          <NotFoundScreen />
        );
      }}
    </QueryGate>
  );
}
