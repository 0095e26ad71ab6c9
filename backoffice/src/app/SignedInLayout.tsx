import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { Navigate, Outlet, useLocation } from 'react-router';

import { accountQuery } from '../api/client';
import { hasStatus } from '../api/errors';
import { ErrorState } from '../common/ErrorState';
import { LoadingPage } from '../common/LoadingState';
import { AccountContext } from '../common/useAccount';
import { applyDefaultLanguage } from '../i18n/i18n';

export function SignedInLayout(): ReactNode {
  const { pathname, search } = useLocation();
  const { data: account, error, refetch } = useQuery(accountQuery);
  const companyLanguage = account?.company.language;

  useEffect(() => {
    if (companyLanguage) applyDefaultLanguage(companyLanguage);
  }, [companyLanguage]);

  if (hasStatus(error, 401)) {
    const state = { returnPath: pathname + search, hasExpired: account !== undefined };
    return <Navigate to="/sign-in" state={state} replace />;
  }
  if (account)
    return (
      <AccountContext value={account}>
        <Outlet />
      </AccountContext>
    );
  if (!error) return <LoadingPage />;
  return (
    <main>
      <ErrorState error={error} onRetry={refetch} />
    </main>
  );
}
