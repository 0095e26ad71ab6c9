import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { Text } from '../common/Text';

export function Logo(): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Image
        aria-hidden
        source={require('../../assets/images/splash-icon.png')}
        style={{ width: 36, height: 36 }}
      />
      <Text size="heading" weight="bold">
        Yieldband
      </Text>
    </View>
  );
}
