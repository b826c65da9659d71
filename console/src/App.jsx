import { Route, Routes } from 'react-router-dom';
import Layout from './components/layout/Layout';
import SessionGate from './components/layout/SessionGate';
import Toasts from './components/layout/Toasts';
import NotFoundPage from './pages/NotFoundPage';
import { DETAIL_ROUTES, NAVIGATION_ROUTES } from './routes';

export default function App() {
  return (
    <>
      <SessionGate>
        <Routes>
          <Route element={<Layout />}>
            {[...NAVIGATION_ROUTES, ...DETAIL_ROUTES].map(({ path, Page }) => (
              <Route key={path} path={path} element={<Page />} />
            ))}
            <Route path="*" element={<NotFoundPage />} />
          </Route>
        </Routes>
      </SessionGate>
      <Toasts />
    </>
  );
}
