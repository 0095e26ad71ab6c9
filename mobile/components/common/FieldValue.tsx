import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// Two lines fit the pill at the largest font scale.
const WRAPPED_LINE_HEIGHT = 20;

interface FieldValueProps {
  label: string;
  /** Shows `label` in the pill, above a value of one line. */
  isLabelInline?: boolean;
  value: string | undefined;
  badge?: string;
  icon: IconName;
  /** Without it the value only displays the state of another control, and is hidden from screen readers. */
  onPress?: () => void;
}

/** The chosen value inside a `FormField` that opens a picker. */
export function FieldValue({
  label,
  isLabelInline = false,
  value,
  badge,
  icon,
  onPress,
}: FieldValueProps): ReactNode {
  const { t } = useTranslation();
  const text = value ?? t('choose');
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      aria-hidden={!onPress}
      disabled={!onPress}
      onPress={onPress}
      className="h-full flex-1 flex-row items-center gap-1 pl-4 pr-3 active:opacity-60"
    >
      <View className="flex-1">
        {isLabelInline && (
          <Text size="caption" color="textMuted" numberOfLines={1}>
            {label}
          </Text>
        )}
        <Text
          weight="medium"
          color={value === undefined ? 'textMuted' : 'text'}
          numberOfLines={isLabelInline ? 1 : 2}
          style={{ lineHeight: WRAPPED_LINE_HEIGHT }}
        >
          {text}
        </Text>
      </View>
      {badge !== undefined && <Badge label={badge} tone="success" />}
      <Icon name={icon} size={20} color="textMuted" />
    </Pressable>
  );
}
