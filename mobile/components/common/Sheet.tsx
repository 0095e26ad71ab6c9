import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  /** Fills the screen and leaves scrolling to a list in `children`. */
  isFullHeight?: boolean;
  children: ReactNode;
}

export function Sheet({
  isVisible,
  title,
  message,
  onClose,
  isFullHeight = false,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay isVisible={isVisible} placement="bottom" onDismiss={onClose}>
      <View
        className={clsx('rounded-t-card bg-surface', isFullHeight ? 'flex-1' : 'shrink')}
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-3 px-5 pb-3 pt-4">
          <Text role="heading" size="heading" weight="bold" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
        </View>
        {isFullHeight ? (
          <View className="flex-1 gap-2 px-5">{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-3 px-5 pb-4">
              {message !== undefined && (
                <Text size="secondary" color="textMuted">
                  {message}
                </Text>
              )}
              {children}
            </View>
          </ScrollView>
        )}
      </View>
    </Overlay>
  );
}
