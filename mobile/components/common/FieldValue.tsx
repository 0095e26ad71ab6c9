import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// Two lines fit the pill at the largest font scale.
const WRAPPED_LINE_HEIGHT = 20;

interface FieldValueProps {
  label: string;
  value: string | undefined;
  badge?: string;
  icon: IconName;
  /** Without it the value is only a picture of another control, and is hidden from screen readers. */
  onPress?: () => void;
}

/** The chosen value inside a `FormField` that opens a picker. */
export function FieldValue({ label, value, badge, icon, onPress }: FieldValueProps): ReactNode {
  const { t } = useTranslation();
  const text = value ?? t('choose');
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      aria-hidden={!onPress}
      disabled={!onPress}
      onPress={onPress}
      className="h-full flex-1 flex-row items-center gap-2 pl-4 pr-3.5 active:opacity-60"
    >
      <Text
        weight="medium"
        color={value === undefined ? 'textMuted' : 'text'}
        numberOfLines={2}
        style={{ lineHeight: WRAPPED_LINE_HEIGHT }}
        className="flex-1"
      >
        {text}
      </Text>
      {badge !== undefined && <Badge label={badge} tone="success" />}
      <Icon name={icon} size={20} color="textMuted" />
    </Pressable>
  );
}
