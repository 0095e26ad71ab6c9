import { Box, Button, Progress, Text } from '@mantine/core';
import { colors } from '@yieldband/shared/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmark } from 'react-icons/io5';
import { Link } from 'react-router';

import type { Schemas } from '../api/client';
import { Card } from '../common/Card';
import { useAccount } from '../common/useAccount';
import classes from './SetupChecklist.module.css';

type SetupProgress = Schemas['SetupProgress'];

/** The last two steps happen on a phone, so they have no page. */
const STEPS: { name: keyof SetupProgress; path?: string }[] = [
  { name: 'field', path: '/fields/new' },
  { name: 'costCenter', path: '/cost-centers/new' },
  { name: 'task', path: '/tasks/new' },
  { name: 'rate', path: '/rates/new' },
  { name: 'worker', path: '/workers/new' },
  { name: 'supervisor', path: '/supervisors/new' },
  { name: 'device' },
  { name: 'entry' },
];

interface StepProps {
  step: (typeof STEPS)[number];
  number: number;
  isDone: boolean;
  isNext: boolean;
}

function Step({ step: { name, path }, number, isDone, isNext }: StepProps): ReactNode {
  const { t } = useTranslation('dashboard');
  const { code } = useAccount().company;
  const title = t(`setup.steps.${name}.title`);
  return (
    <li className={classes.step} aria-current={isNext ? 'step' : undefined}>
      <span className={classes.marker} data-done={isDone || undefined} aria-hidden>
        {isDone ? <IoCheckmark size={18} /> : number}
      </span>
      <Box flex={1}>
        <Text size="sm" fw={600} c={isDone ? 'dimmed' : undefined}>
          {title}
        </Text>
        <Text size="sm" c="dimmed">
          {t(`setup.steps.${name}.description`, { code })}
        </Text>
      </Box>
      {isDone && (
        <Text size="sm" fw={600} c="success" px="sm">
          {t('setup.done')}
        </Text>
      )}
      {!isDone && path && (
        <Button
          component={Link}
          to={path}
          state={{ returnPath: '/today' }}
          variant={isNext ? 'gradient' : 'default'}
          aria-label={title}
          miw={96}
        >
          {t('setup.add')}
        </Button>
      )}
    </li>
  );
}

export function SetupChecklist({ progress }: { progress: SetupProgress }): ReactNode {
  const { t } = useTranslation('dashboard');
  const doneCount = STEPS.filter(({ name }) => progress[name]).length;
  const nextStep = STEPS.find(({ name }) => !progress[name]);
  const progressLabel = t('setup.progress', { doneCount, stepCount: STEPS.length });
  return (
    <Card
      title={t('setup.title')}
      actions={
        <Text size="sm" c="dimmed">
          {progressLabel}
        </Text>
      }
    >
      <Progress
        value={(100 * doneCount) / STEPS.length}
        color={colors.primary}
        radius="xl"
        mb="md"
        aria-label={progressLabel}
      />
      <ol className={classes.steps}>
        {STEPS.map((step, index) => (
          <Step
            key={step.name}
            step={step}
            number={index + 1}
            isDone={progress[step.name]}
            isNext={step === nextStep}
          />
        ))}
      </ol>
    </Card>
  );
}
