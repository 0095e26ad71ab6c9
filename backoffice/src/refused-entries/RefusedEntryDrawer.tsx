import { Accordion, Button, Code, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../api/client';
import { Banner } from '../common/Banner';
import { DetailList } from '../common/DetailList';
import { ConfirmDialog } from '../common/records/ConfirmDialog';
import { FormDrawer } from '../common/records/FormDrawer';
import { useFormat } from '../common/useFormat';
import { useRefusalText, type RefusedEntry } from './useRefusalText';

const NAMED_KINDS = ['task', 'field', 'costCenter', 'supervisor'] as const;

interface RefusedEntryDrawerProps {
  entry: RefusedEntry;
  onClose: () => void;
}

function DismissButton({ entry: { id }, onClose }: RefusedEntryDrawerProps): ReactNode {
  const { t } = useTranslation('refusedEntries');
  const [isAsking, { open, close }] = useDisclosure();
  const { mutate, isPending, error } = api.useMutation('delete', '/admin/refused-entries/{id}', {
    onSuccess: onClose,
  });
  return (
    <>
      <Button variant="light" color="danger" mr="auto" onClick={open}>
        {t('dismiss.action')}
      </Button>
      {isAsking && (
        <ConfirmDialog
          title={t('dismiss.title')}
          confirmLabel={t('dismiss.action')}
          isDestructive
          isPending={isPending}
          error={error}
          onConfirm={() => mutate({ params: { path: { id } } })}
          onCancel={close}
        >
          <Text size="sm">{t('dismiss.description')}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}

export function RefusedEntryDrawer({ entry, onClose }: RefusedEntryDrawerProps): ReactNode {
  const { t } = useTranslation(['refusedEntries', 'records']);
  const format = useFormat();
  const { getWorkerName, getQuantity, getReason } = useRefusalText();
  // The payloads may not be valid JSON, so they are shown as they arrived.
  const payloads = [entry.message, entry.entryPayload, entry.sessionPayload].filter(Boolean);

  return (
    <FormDrawer title={getWorkerName(entry)} onClose={onClose}>
      <Stack pb="lg">
        <Banner tone="danger">
          <strong>{getReason(entry)}.</strong>{' '}
          {t(entry.unknownReference ? 'advice.map' : 'advice.other')}
        </Banner>
        <DetailList
          items={[
            [t('quantity'), getQuantity(entry)],
            [t('workDate'), entry.workDate && format.date(entry.workDate)],
            ...NAMED_KINDS.map((kind): [string, ReactNode] => [
              t(`records:kinds.${kind}`),
              entry.knownNames[kind],
            ]),
            [t('sentBy'), entry.uploadedByName],
            [t('refusedAt'), format.dateTime(entry.refusedAt)],
          ]}
        />
        <Accordion variant="contained" order={3}>
          <Accordion.Item value="payload">
            <Accordion.Control>
              <Text span size="sm" fw={600}>
                {t('payload')}
              </Text>
            </Accordion.Control>
            <Accordion.Panel>
              <Code block p={0} style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
                {payloads.join('\n\n')}
              </Code>
            </Accordion.Panel>
          </Accordion.Item>
        </Accordion>
        <DismissButton entry={entry} onClose={onClose} />
      </Stack>
    </FormDrawer>
  );
}
