import { MIN_PASSWORD_LENGTH } from '@relais/contracts';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, FormTextField, IconText, Row, type FormFieldProps } from '../../design-system';

interface NewPasswordFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  label: string;
  nextName?: Path<Values>;
  isLast?: boolean;
}

/** A password field with its rules, each checked off as it is met. */
export function NewPasswordField<Values extends FieldValues>(
  props: NewPasswordFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');
  const password: string = useWatch({ control: props.form.control, name: props.name });
  const rules = [
    {
      text: t('passwordRules.length', { limit: MIN_PASSWORD_LENGTH }),
      isMet: password.length >= MIN_PASSWORD_LENGTH,
    },
    { text: t('passwordRules.digit'), isMet: /\d/.test(password) },
  ];
  return (
    <Column gap={6}>
      <FormTextField {...props} kind="newPassword" />
      <Row isWrapping style={{ columnGap: 16 }}>
        {rules.map(({ text, isMet }) => (
          <IconText
            key={text}
            text={text}
            icon={isMet ? Check : Circle}
            color={isMet ? 'success' : 'textSecondary'}
          />
        ))}
      </Row>
    </Column>
  );
}
