import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { massUnits } from '../../domain/scale/mass';
import { serialProtocolIds } from '../../domain/scale/protocols';
import type { ScaleTarget } from '../../domain/scale/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { scaleCandidateChanged, scaleForgotten } from '../../store/scale-slice';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { SegmentedControl } from '../common/SegmentedControl';
import { SelectionMark } from '../common/SelectionMark';
import { Sheet } from '../common/Sheet';

interface ScaleSettingsSheetProps {
  target: ScaleTarget;
  onClose: () => void;
}

/** A changed format or unit makes the scale a candidate again, so its live value is confirmed. */
export function ScaleSettingsSheet({ target, onClose }: ScaleSettingsSheetProps): ReactNode {
  const { t } = useTranslation('scale');
  const dispatch = useAppDispatch();
  const isPaired = useAppSelector((state) => state.scale.candidate === null);
  const protocolIds = target.protocol === 'weightService' ? [target.protocol] : serialProtocolIds;

  function changeTarget(changes: Partial<ScaleTarget>): void {
    dispatch(scaleCandidateChanged({ ...target, ...changes }));
    onClose();
  }

  function forgetScale(): void {
    dispatch(scaleForgotten());
    onClose();
  }

  return (
    <Sheet isVisible title={t('settings.title')} onClose={onClose}>
      {isPaired && (
        <Button label={t('settings.forget')} variant="dangerMuted" onPress={forgetScale} />
      )}
      <SectionTitle title={t('settings.unit')} />
      <SegmentedControl
        options={massUnits.map((unit) => ({ value: unit, label: unit }))}
        value={target.unit}
        onChange={(unit) => changeTarget({ unit })}
      />
      <SectionTitle title={t('settings.format')} />
      <View>
        {protocolIds.map((protocol) => (
          <ListRow
            key={protocol}
            title={t(`protocols.${protocol}`)}
            isChecked={protocol === target.protocol}
            trailing={<SelectionMark isSelected={protocol === target.protocol} />}
            onPress={() => changeTarget({ protocol })}
          />
        ))}
      </View>
    </Sheet>
  );
}
