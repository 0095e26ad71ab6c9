import type { Tone } from '@yieldband/shared/tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { toneIcons } from './tones';

const STRIP_COLORS: Record<Tone, string> = {
  success: 'bg-primary',
  warning: 'bg-warningSurface',
  info: 'bg-infoSurface',
  danger: 'bg-danger',
};

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the confirm and cancel buttons, for a second choice. */
  alternative?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  tone = 'warning',
  icon = toneIcons[tone],
  confirmLabel,
  cancelLabel,
  isLoading,
  onConfirm,
  onCancel,
  alternative,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay isVisible={isVisible} placement="center" onDismiss={onCancel}>
      <View role="alertdialog" className="m-5 shrink overflow-hidden rounded-card bg-surface">
        <View className={clsx('h-2', STRIP_COLORS[tone])} />
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-2 p-5">
            <View className="items-center gap-2 pb-3">
              <IconCircle icon={icon} tone={tone} size={56} />
              <Text role="heading" size="heading" weight="bold" className="text-center">
                {title}
              </Text>
              {message !== undefined && (
                <Text color="textMuted" className="text-center">
                  {message}
                </Text>
              )}
            </View>
            {children}
            <Button
              label={confirmLabel}
              variant={tone === 'danger' ? 'danger' : 'primary'}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            {alternative && <Button variant="secondary" {...alternative} />}
            <Button label={cancelLabel ?? t('actions.cancel')} variant="muted" onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
