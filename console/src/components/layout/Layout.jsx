import { useQueryClient } from '@tanstack/react-query';
import { Suspense, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, useLocation } from 'react-router-dom';
import { useToken } from '../../hooks/useSession';
import { startLiveInvalidation } from '../../services/liveInvalidation';
import { ErrorBoundary, ErrorState, Skeleton } from '../common';
import ClockGate from './ClockGate';
import OfflineBanner from './OfflineBanner';
import Sidebar from './Sidebar';
import TopBar from './TopBar';

export default function Layout() {
  const { t } = useTranslation();
  const { pathname } = useLocation();
  const queryClient = useQueryClient();
  const token = useToken();

  useEffect(() => startLiveInvalidation(queryClient, token), [queryClient, token]);
  useEffect(() => {
    document.documentElement.scrollTop = 0;
  }, [pathname]);

  const section = pathname.split('/')[1];
  // A reload also recovers from a page's script that a new release has replaced.
  const crashState = <ErrorState message={t('errors.crash')} onRetry={() => location.reload()} />;

  return (
    <div className="lg:pl-64">
      <a
        href="#content"
        className="link fixed top-2 left-2 z-50 rounded-lg bg-card p-3 not-focus:sr-only"
      >
        {t('layout.skip')}
      </a>
      <aside className="fixed inset-y-0 left-0 z-30 hidden lg:block">
        <Sidebar />
      </aside>
      <TopBar />
      <OfflineBanner />
      <main id="content" className="isolate mx-auto flex max-w-[1680px] flex-col gap-4 p-4 sm:p-6">
        <ErrorBoundary key={section} fallback={crashState}>
          <ClockGate>
            <Suspense fallback={<Skeleton />}>
              <Outlet />
            </Suspense>
          </ClockGate>
        </ErrorBoundary>
      </main>
    </div>
  );
}
