import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { PermissionName } from '../../services/permissions/types';
import { Button } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { useHeight } from '../common/useHeight';
import { useServices } from '../common/useServices';

const ICONS: Record<PermissionName, IconName> = {
  camera: 'qr-code-outline',
  bluetooth: 'bluetooth',
};
const MINIMUM_HEIGHT_FOR_ICON = 330;
const MINIMUM_HEIGHT_FOR_PRIVACY_NOTE = 440;

interface PermissionExplainerProps {
  name: PermissionName;
  status: 'requestable' | 'denied';
  onRequest: () => void;
}

/** Fills its parent. Explains a permission before the system asks, or leads to Settings. */
export function PermissionExplainer({
  name,
  status,
  onRequest,
}: PermissionExplainerProps): ReactNode {
  const { t } = useTranslation('permissions');
  const { permissions } = useServices();
  const [measuredHeight, onLayout] = useHeight();
  const height = measuredHeight ?? 0;
  return (
    <View className="flex-1 gap-3 rounded-card bg-surfaceInverse p-4" onLayout={onLayout}>
      <ScrollView contentContainerClassName="grow items-center justify-center gap-2">
        {height >= MINIMUM_HEIGHT_FOR_ICON && (
          <View className="mb-2 rounded-control bg-primaryLight/10 p-3">
            <View className="rounded-control bg-primaryLight/20 p-5">
              <Icon name={ICONS[name]} size={40} color="primaryLight" />
            </View>
          </View>
        )}
        <Text
          role="heading"
          size="heading"
          weight="bold"
          color="textInverse"
          className="text-center"
        >
          {t(`${name}.${status}.title`)}
        </Text>
        <Text color="textInverseMuted" className="text-center">
          {t(`${name}.${status}.message`)}
        </Text>
      </ScrollView>
      {height >= MINIMUM_HEIGHT_FOR_PRIVACY_NOTE && (
        <View className="flex-row items-center gap-3 rounded-tile bg-surfaceInverseRaised px-4 py-3">
          <Icon name="shield-checkmark-outline" color="primaryLight" />
          <Text size="secondary" color="textInverse" className="flex-1">
            {t(`${name}.privacy`)}
          </Text>
        </View>
      )}
      {status === 'requestable' ? (
        <Button label={t('continue')} onPress={onRequest} />
      ) : (
        <Button
          label={t('openSettings')}
          icon="settings-outline"
          onPress={permissions.openSettings}
        />
      )}
    </View>
  );
}
