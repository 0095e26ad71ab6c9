import { colors } from '@yieldband/shared/tokens';
import { Fragment, type ReactNode } from 'react';
import ContentLoader, { Circle, Rect } from 'react-content-loader/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const ROW_HEIGHT = 68;

/** Placeholder rows for content that is loading. */
export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const rowOffsets = Array.from({ length: rowCount }, (_, index) => index * ROW_HEIGHT);
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <ContentLoader
        animate={!isMotionReduced}
        width="100%"
        height={rowCount * ROW_HEIGHT}
        backgroundColor={colors.surfaceMuted}
        foregroundColor={colors.border}
      >
        {rowOffsets.map((offset) => (
          <Fragment key={offset}>
            <Circle cx={22} cy={offset + 34} r={22} />
            <Rect x={56} y={offset + 16} rx={7} width={180} height={14} />
            <Rect x={56} y={offset + 39} rx={6} width={110} height={12} />
          </Fragment>
        ))}
      </ContentLoader>
    </View>
  );
}
