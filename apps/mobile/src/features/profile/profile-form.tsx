import { updateProfileSchema, type Position, type Profile } from '@relais/contracts';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../api';
import {
  Card,
  FormScreen,
  ListCard,
  RadiusSlider,
  Row,
  Text,
  useFormField,
  useSchemaForm,
  useToasts,
  type ScreenProps,
} from '../../design-system';
import { openPath } from '../../navigation/worker-tabs';
import { useCurrentUser } from '../../runtime/use-services';
import { CommuneField } from '../communes/commune-field';
import { useFeatureFlag } from '../config/use-app-config';
import { AvailabilityRow } from './availability-row';
import { DesiredJobsField } from './desired-jobs-field';
import { SectorsRow } from './sectors-row';
import { ShareLocationRow } from './share-location-row';

interface ProfileFormProps extends Pick<ScreenProps, 'title' | 'header'> {
  profile: Profile;
  /** Shown above the fields. */
  children: ReactNode;
}

export function ProfileForm({ profile, children, ...screenProps }: ProfileFormProps): ReactElement {
  const { t } = useTranslation('profile');
  const { showSuccess } = useToasts();
  const { postcode } = useCurrentUser();
  const isNearMeEnabled = useFeatureFlag('near_me_search');
  const updateProfile = useApiMutation('updateProfile');
  const [position, setPosition] = useState<Position | null>(null);
  const { desiredJobs, sectors, radiusKm, shareLocation, availableFrom, commune } = profile;
  const form = useSchemaForm({
    schema: updateProfileSchema,
    defaultValues: {
      desiredJobs,
      sectors,
      radiusKm,
      shareLocation,
      availableFrom: availableFrom ?? '',
      communeCode: commune?.code ?? '',
    },
    async onSubmit(body) {
      await updateProfile.mutateAsync({ body: { ...body, ...position } });
      showSuccess(t('saved'));
      openPath('/');
    },
  });
  const radiusField = useFormField(form, 'radiusKm');
  const shareLocationField = useFormField(form, 'shareLocation');

  const { resetField } = form;

  // A new postcode, saved from the contact details screen, changes the commune under this form.
  useEffect(
    () => resetField('communeCode', { defaultValue: commune?.code ?? '' }),
    [commune?.code, resetField],
  );

  function updatePosition(newPosition: Position | null): void {
    setPosition(newPosition);
    shareLocationField.onChange(newPosition !== null);
  }

  return (
    <FormScreen {...screenProps} form={form} submitLabel={t('submit')}>
      {children}
      <DesiredJobsField {...useFormField(form, 'desiredJobs')} />
      <Card gap={8}>
        <Row gap={8}>
          <Text variant="bodyStrong" isFlexible>
            {t('radius')}
          </Text>
          <Text variant="displayMedium">
            {radiusField.value}
            <Text variant="titleSmall" color="textSecondary">
              {'\u00a0km'}
            </Text>
          </Text>
        </Row>
        <RadiusSlider
          label={t('radius')}
          radiusKm={radiusField.value}
          onChange={radiusField.onChange}
        />
        <CommuneField
          key={commune?.code}
          {...useFormField(form, 'communeCode')}
          initialName={commune?.name}
          initialQuery={commune ? '' : (postcode ?? '')}
        />
      </Card>
      <ListCard>
        <SectorsRow {...useFormField(form, 'sectors')} />
        <AvailabilityRow {...useFormField(form, 'availableFrom')} />
        {isNearMeEnabled && (
          <ShareLocationRow isOn={shareLocationField.value} onChange={updatePosition} />
        )}
      </ListCard>
    </FormScreen>
  );
}
