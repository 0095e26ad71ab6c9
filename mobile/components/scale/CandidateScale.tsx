import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toTimestamp } from '../../domain/dates';
import { getStableLoad } from '../../domain/scale/load';
import type { ScaleTarget } from '../../domain/scale/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { scalePaired } from '../../store/scale-slice';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { showToast } from '../common/toast';
import { useServices } from '../common/useServices';
import { LiveWeightCard } from './LiveWeightCard';

interface CandidateScaleProps {
  candidate: ScaleTarget;
  onChangeFormat: () => void;
}

/** Pairs a scale once a load reads correctly. Zero proves nothing: it is zero in every format. */
export function CandidateScale({ candidate, onChangeFormat }: CandidateScaleProps): ReactNode {
  const { t } = useTranslation('scale');
  const { system } = useServices();
  const dispatch = useAppDispatch();
  const stableLoad = useAppSelector((state) => getStableLoad(state.scale.reading));
  const { protocol } = candidate;

  function pairScale(): void {
    if (!protocol || !stableLoad) return;
    const lastConnected = toTimestamp(system.getTime());
    dispatch(scalePaired({ ...candidate, protocol, unit: stableLoad.unit, lastConnected }));
    showToast({ tone: 'success', title: t('confirm.paired') });
  }

  return (
    <>
      <LiveWeightCard target={candidate} />
      <View className="grow justify-center gap-2 px-2">
        <Text role="heading" size="heading" weight="bold" className="text-center">
          {t(stableLoad ? 'confirm.question' : 'confirm.addLoad')}
        </Text>
        {protocol && (
          <Text color="textMuted" className="text-center">
            {t('confirm.format', { format: t(`protocols.${protocol}`) })}
          </Text>
        )}
      </View>
      <View className="gap-2">
        <Button label={t('confirm.accept')} isDisabled={!stableLoad} onPress={pairScale} />
        <Button label={t('confirm.changeFormat')} variant="muted" onPress={onChangeFormat} />
      </View>
    </>
  );
}
