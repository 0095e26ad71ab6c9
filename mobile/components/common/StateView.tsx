import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import type { SurfaceTone } from './tones';

const ICON_SIZE = 96;

/** `image` is an `Animation` or an illustration. */
type Picture = { icon: IconName; tone?: SurfaceTone } | { image: ReactNode };

type StateViewProps = Picture & {
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

/** An empty, blocked, failed or finished state, centred in the free height. */
export function StateView({ title, message, children, ...picture }: StateViewProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 py-4">
      {'image' in picture ? picture.image : <IconCircle {...picture} size={ICON_SIZE} />}
      <Text role="heading" size="heading" weight="bold" className="pt-2 text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" className="px-2 text-center">
          {message}
        </Text>
      )}
      {children && <View className="gap-2 self-stretch pt-3">{children}</View>}
    </View>
  );
}
