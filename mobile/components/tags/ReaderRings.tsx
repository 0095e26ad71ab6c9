import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TagKind } from '../../domain/records';
import { Icon } from '../common/Icon';
import { PrimaryGradient } from '../common/PrimaryGradient';
import { useHeight } from '../common/useHeight';

const MINIMUM_RINGS_SIZE = 56;

/** Takes the height that its siblings leave, and disappears when that is too little. */
export function ReaderRings({ kind }: { kind: TagKind }): ReactNode {
  const [height, onLayout] = useHeight();
  const size = height ?? 0;
  const getCircleStyle = (ratio: number) => ({ width: size * ratio, height: size * ratio });

  return (
    <View className="max-h-56 flex-1 items-center justify-center self-stretch" onLayout={onLayout}>
      {size >= MINIMUM_RINGS_SIZE && (
        <>
          <View className="absolute rounded-control bg-primaryLight/5" style={getCircleStyle(1)} />
          <View className="absolute rounded-control bg-primary/15" style={getCircleStyle(0.77)} />
          <View
            className="absolute items-center justify-center overflow-hidden rounded-control"
            style={getCircleStyle(0.54)}
          >
            <PrimaryGradient />
            <View style={{ transform: [{ rotate: kind === 'nfc' ? '90deg' : '0deg' }] }}>
              <Icon name={kind === 'nfc' ? 'wifi' : 'qr-code-outline'} size={size / 4} />
            </View>
          </View>
        </>
      )}
    </View>
  );
}
