import { brand } from '@relais/contracts';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { Checkbox, Column, FieldErrorMessage, Row, Text } from '../../design-system';
import { useLinkActions } from '../links/use-link-actions';

interface ConsentFieldProps {
  value: boolean;
  onChange: (hasConsented: boolean) => void;
  errorMessage?: string;
}

export function ConsentField({ value, onChange, errorMessage }: ConsentFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const { openUrl } = useLinkActions();
  const renderLink = (url: string): ReactElement => (
    <Text
      role="link"
      variant="labelStrong"
      color="brandText"
      style={{ textDecorationLine: 'underline' }}
      onPress={() => openUrl(url)}
    />
  );

  return (
    <Column gap={6}>
      <Row gap={12}>
        <Checkbox
          label={t('signUp.consentLabel')}
          isChecked={value}
          onChange={onChange}
          isInvalid={!!errorMessage}
        />
        <Text variant="label" isFlexible>
          <Trans
            t={t}
            i18nKey="signUp.consent"
            components={{
              terms: renderLink(brand.termsUrl),
              privacy: renderLink(brand.privacyNoticeUrl),
            }}
          />
        </Text>
      </Row>
      <FieldErrorMessage message={errorMessage} />
    </Column>
  );
}
