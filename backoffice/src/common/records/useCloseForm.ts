import { useLocation, useNavigate } from 'react-router';

/** Returns to `pagePath` with its filters, or to the `returnPath` of the link that was followed. */
export function useCloseForm(pagePath: string): () => void {
  const navigate = useNavigate();
  const { search, state } = useLocation();
  return () =>
    void navigate(state?.returnPath ?? { pathname: pagePath, search }, {
      preventScrollReset: true,
    });
}
