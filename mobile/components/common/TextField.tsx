import { colors, fontSizes } from '@yieldband/shared/tokens';
import { clsx } from 'clsx';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { fontFamilies, MAXIMUM_FONT_SCALE } from './fonts';
import { FormField } from './FormField';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shows `label` as the placeholder instead of above the input. */
  isLabelInline?: boolean;
  /** Sets the text in large, bold type, for a figure. */
  isProminent?: boolean;
  icon?: IconName;
  error?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelInline = false,
  isProminent = false,
  icon,
  error,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField
      label={isLabelInline ? undefined : label}
      error={error}
      isFocused={isFocused}
      className={className}
    >
      {icon && (
        <View className="pl-4">
          <Icon name={icon} size={20} color="textMuted" />
        </View>
      )}
      <TextInput
        aria-label={label}
        placeholder={isLabelInline ? label : undefined}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        className={clsx('h-full min-w-0 flex-1 text-text outline-none', icon ? 'px-3' : 'px-5')}
        style={
          isProminent
            ? { fontFamily: fontFamilies.bold, fontSize: fontSizes.headline }
            : { fontFamily: fontFamilies.medium, fontSize: fontSizes.body }
        }
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </FormField>
  );
}
