import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { SessionDetails } from '../../domain/records';
import { useFeedback } from '../common/useFeedback';
import { useWristbandReader } from '../tags/useWristbandReader';
import { SummaryCard } from './SummaryCard';

interface BlockedPanelProps {
  session: SessionDetails;
  /** Why nothing can be recorded, and what to do about it. */
  children: ReactNode;
}

export function BlockedPanel({ session, children }: BlockedPanelProps): ReactNode {
  const playFeedback = useFeedback();
  // Otherwise Android answers a wristband with its own chime, which sounds like a save.
  useWristbandReader(() => playFeedback('refused'));

  return (
    <>
      <SummaryCard session={session} />
      <ScrollView contentContainerClassName="grow">{children}</ScrollView>
    </>
  );
}
