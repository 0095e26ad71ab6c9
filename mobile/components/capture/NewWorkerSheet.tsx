import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SessionDetails, Tag } from '../../domain/records';
import { getLinkRefusal } from '../../domain/tags';
import { useAddWorkerMutation } from '../../store/api/workers';
import { Button } from '../common/Button';
import { OWN_WORKERS, toContractorId, useCrewOptions } from '../common/crew-choice';
import { Notice } from '../common/Notice';
import { PickerField } from '../common/PickerField';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { useSaveErrorText } from '../common/useSave';
import type { WristbandReader } from '../tags/useWristbandReader';
import { DiscardDialog } from './DiscardDialog';
import { useCaptureEvents } from './useCapture';

const MAXIMUM_NAME_LENGTH = 200;
const MAXIMUM_NATIONAL_ID_LENGTH = 64;

interface NewWorkerSheetProps {
  session: SessionDetails;
  tag: Tag | null;
  wristband: WristbandReader;
  isVisible: boolean;
}

function isLinkable(tag: Tag | null): tag is Tag {
  return tag !== null && getLinkRefusal(tag) === null;
}

function TagStatus({ tag, wristband }: Pick<NewWorkerSheetProps, 'tag' | 'wristband'>): ReactNode {
  const { t } = useTranslation('capture');
  if (isLinkable(tag)) return <Notice tone="success" title={t(`newWorker.tag.${tag.kind}`)} />;
  if (tag) return <Notice tone="warning" title={t('newWorker.tag.unlinkable')} />;
  if (!wristband.isAvailable) return <Notice tone="info" title={t('newWorker.tag.later')} />;
  if (wristband.mode === 'continuous')
    return <Notice tone="info" title={t('newWorker.tag.none')} />;
  return (
    <Button
      label={t('identify.readWristband')}
      variant="muted"
      onPress={wristband.requestReading}
    />
  );
}

export function NewWorkerSheet({
  session,
  tag,
  wristband,
  isVisible,
}: NewWorkerSheetProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { newWorkerEnded, workerIdentified } = useCaptureEvents();
  const getSaveErrorText = useSaveErrorText();
  const [addWorker, { error }] = useAddWorkerMutation();
  const { control, handleSubmit, formState, getValues } = useForm({
    defaultValues: { fullName: '', crew: session.contractorFilter ?? OWN_WORKERS, nationalId: '' },
  });
  const [isDiscardAsked, setIsDiscardAsked] = useState(false);
  const crewOptions = useCrewOptions();

  const submitWorker = handleSubmit(async ({ crew, ...details }) => {
    const linkedTag = isLinkable(tag) ? tag : null;
    const contractorId = toContractorId(crew);
    const { data: worker } = await addWorker({ ...details, contractorId, tag: linkedTag });
    if (!worker) return;
    newWorkerEnded();
    workerIdentified({ ...worker, tag: linkedTag });
  });

  const requestClose = () => (getValues('fullName') ? setIsDiscardAsked(true) : newWorkerEnded());

  if (isVisible && isDiscardAsked) {
    return (
      <DiscardDialog
        names={getValues('fullName')}
        onConfirm={() => newWorkerEnded()}
        onCancel={() => setIsDiscardAsked(false)}
      />
    );
  }
  return (
    <Sheet
      isVisible={isVisible}
      title={t('newWorker.title')}
      message={t('newWorker.message')}
      onClose={requestClose}
    >
      <Controller
        control={control}
        name="fullName"
        rules={{ validate: (name) => name.trim() !== '' || t('newWorker.fullNameRequired') }}
        render={({ field, fieldState }) => (
          <TextField
            label={t('newWorker.fullName')}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            maxLength={MAXIMUM_NAME_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      />
      <Controller
        control={control}
        name="crew"
        render={({ field }) => (
          <PickerField
            label={t('common:crew')}
            options={crewOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="nationalId"
        render={({ field }) => (
          <TextField
            label={t('newWorker.nationalId')}
            value={field.value}
            onChangeText={field.onChange}
            maxLength={MAXIMUM_NATIONAL_ID_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      />
      <TagStatus tag={tag} wristband={wristband} />
      {error && <Notice tone="danger" {...getSaveErrorText(error)} />}
      <Button
        label={t('newWorker.confirm')}
        isLoading={formState.isSubmitting}
        onPress={submitWorker}
      />
    </Sheet>
  );
}
