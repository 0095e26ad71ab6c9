import { useNavigation } from '@react-navigation/native';

import type { ScreenProps } from '../../app/routes';
import type { SessionChoices, SessionDetails } from '../../domain/records';
import { changeSession } from '../../store/capture/thunks';
import { useAppDispatch } from '../../store/hooks';
import { useSave } from '../common/useSave';

/** Returns a function that moves Capture from `session` to a new one that differs by `change`. */
export function useChangeSession(
  session: SessionDetails,
): (change: Partial<SessionChoices>) => Promise<void> {
  const navigation = useNavigation<ScreenProps<'Capture'>['navigation']>();
  const dispatch = useAppDispatch();
  const save = useSave();
  return (change) =>
    save(async () => {
      navigation.setParams({ sessionId: await dispatch(changeSession({ session, change })) });
    });
}
