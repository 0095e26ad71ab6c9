import 'dayjs/locale/es';
import 'dayjs/locale/pt';

import { MantineProvider } from '@mantine/core';
import { DatesProvider } from '@mantine/dates';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RouterProvider } from 'react-router/dom';

import { queryClient } from '../api/client';
import { resolveCssVariables, theme } from '../theme/theme';
import { router } from './router';

export function App(): ReactNode {
  const { i18n } = useTranslation();
  return (
    <MantineProvider theme={theme} cssVariablesResolver={resolveCssVariables}>
      <DatesProvider settings={{ locale: i18n.language, weekendDays: [] }}>
        <QueryClientProvider client={queryClient}>
          <Notifications position="bottom-center" />
          {/* In a transition, a click could act on filters that the URL no longer has. */}
          <RouterProvider router={router} useTransitions={false} />
        </QueryClientProvider>
      </DatesProvider>
    </MantineProvider>
  );
}
