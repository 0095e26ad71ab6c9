import { createBrowserRouter } from 'react-router';

import { LoadingPage } from '../common/LoadingState';
import { SignInPage } from '../sign-in/SignInPage';
import { CrashPage, NotFoundPage } from './ErrorPages';
import { pageRoutes, printRoutes, publicRoutes } from './page-routes';
import { Shell } from './Shell';
import { SignedInLayout } from './SignedInLayout';

// With an error boundary of its own, a page that throws leaves the sidebar usable.
const shellContentRoute = {
  ErrorBoundary: CrashPage,
  children: [...pageRoutes, { path: '*', Component: NotFoundPage }],
};

export const router = createBrowserRouter([
  {
    ErrorBoundary: CrashPage,
    HydrateFallback: LoadingPage,
    children: [
      { path: 'sign-in', Component: SignInPage },
      ...publicRoutes,
      {
        Component: SignedInLayout,
        children: [{ Component: Shell, children: [shellContentRoute] }, ...printRoutes],
      },
    ],
  },
]);
