import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createRepeatFilter } from '../../domain/tags';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { useServices } from '../common/useServices';
import { PermissionExplainer } from '../permissions/PermissionExplainer';
import { usePermission } from '../permissions/usePermission';

// Longer than the gaps in detection that a shaking hand or a refocus causes.
const CARD_ABSENCE_MILLISECONDS = 2000;

const VIEWFINDER_CORNERS = [
  'left-0 top-0 rounded-tl-tile border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-tile border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-tile border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-tile border-b-4 border-r-4',
];

/** Fills its parent. Calls `onScan` once per card, and again only after it has left the view. */
export function CardScanner({ onScan }: { onScan: (value: string) => void }): ReactNode {
  const { t } = useTranslation('tags');
  const { QrScanner, system } = useServices();
  const { status, request } = usePermission('camera');
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isNewCard] = useState(() => createRepeatFilter(CARD_ABSENCE_MILLISECONDS));

  if (status === null) return <View className="flex-1 rounded-card bg-surfaceInverse" />;
  if (status !== 'granted') {
    return <PermissionExplainer name="camera" status={status} onRequest={request} />;
  }
  return (
    <View className="flex-1 items-center gap-3 overflow-hidden rounded-card bg-surfaceInverse p-3">
      {isFocused && (
        <QrScanner
          isTorchOn={isTorchOn}
          onDetect={(value) => isNewCard(value, system.getTime()) && onScan(value.trim())}
        />
      )}
      <View className="flex-1 justify-center pt-3">
        <View className="max-h-52 w-52 flex-1">
          {VIEWFINDER_CORNERS.map((corner) => (
            <View key={corner} className={`absolute h-10 w-10 border-primaryLight ${corner}`} />
          ))}
        </View>
      </View>
      <View className="flex-row items-center justify-between gap-2 self-stretch pl-1">
        <Badge
          tone="inverse"
          icon="qr-code-outline"
          label={t('scanner.prompt')}
          className="shrink"
        />
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
          variant={isTorchOn ? 'muted' : 'inverse'}
          size="large"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}
