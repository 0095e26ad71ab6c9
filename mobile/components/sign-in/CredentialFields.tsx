import { useState, type ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Credentials } from '../../services/auth/sign-in';
import { IconButton } from '../common/IconButton';
import { TextField, type TextFieldProps } from '../common/TextField';

interface CredentialFieldsProps {
  form: UseFormReturn<Credentials>;
  onSubmit: () => void;
}

export function CredentialFields({ form, onSubmit }: CredentialFieldsProps): ReactNode {
  const { t } = useTranslation('signIn');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  const renderField = (name: keyof Credentials, props: Partial<TextFieldProps>) => (
    <Controller
      control={form.control}
      name={name}
      rules={{ validate: (value) => value.trim() !== '' }}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t(name)}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.invalid ? t(`required.${name}`) : undefined}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          {...props}
        />
      )}
    />
  );

  return (
    <>
      {renderField('companyCode', {
        icon: 'business-outline',
        onSubmitEditing: () => form.setFocus('username'),
      })}
      {renderField('username', {
        icon: 'person-outline',
        autoComplete: 'username',
        onSubmitEditing: () => form.setFocus('password'),
      })}
      {renderField('password', {
        icon: 'lock-closed-outline',
        autoComplete: 'current-password',
        secureTextEntry: !isPasswordVisible,
        enterKeyHint: 'go',
        onSubmitEditing: () => onSubmit(),
        trailing: (
          <IconButton
            variant="plain"
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isPasswordVisible ? 'hidePassword' : 'showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        ),
      })}
    </>
  );
}
