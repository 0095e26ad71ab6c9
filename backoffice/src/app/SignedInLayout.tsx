import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { Navigate, Outlet, useLocation } from 'react-router';

import { accountQuery } from '../api/client';
import { hasStatus } from '../api/errors';
import { ErrorState } from '../common/ErrorState';
import { LoadingPage } from '../common/LoadingState';
import { AccountContext } from '../common/useAccount';
import { applyDefaultLanguage } from '../i18n/i18n';
import { SignInDialog } from '../sign-in/SignInDialog';

export function SignedInLayout(): ReactNode {
  const { pathname, search } = useLocation();
  const { data: account, error, refetch } = useQuery(accountQuery);
  const companyLanguage = account?.company.language;

  useEffect(() => {
    if (companyLanguage) applyDefaultLanguage(companyLanguage);
  }, [companyLanguage]);

  const isSignedOut = hasStatus(error, 401);
  if (account)
    return (
      <AccountContext value={account}>
        <Outlet />
        {isSignedOut && <SignInDialog email={account.administrator.email} />}
      </AccountContext>
    );
  if (isSignedOut)
    return <Navigate to="/sign-in" state={{ returnPath: pathname + search }} replace />;
  if (!error) return <LoadingPage />;
  return (
    <main>
      <ErrorState error={error} onRetry={refetch} />
    </main>
  );
}
