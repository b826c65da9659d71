import {
  Banknote,
  Bus,
  CalendarDays,
  FileUp,
  IdCard,
  LayoutDashboard,
  MapPin,
  MessageSquareText,
  Plane,
  ReceiptText,
  ScrollText,
  Split,
  Tag,
  UserCog,
  Users,
} from 'lucide-react';
import { lazy } from 'react';

const SupportPage = lazy(() => import('./pages/SupportPage'));

// In sidebar order. `namespace` is the translation file whose `title` labels the entry.
export const NAVIGATION_ROUTES = [
  {
    path: '/',
    namespace: 'dashboard',
    icon: LayoutDashboard,
    Page: lazy(() => import('./pages/DashboardPage')),
  },
  {
    path: '/dispatch',
    namespace: 'dispatch',
    icon: Split,
    Page: lazy(() => import('./pages/DispatchPage')),
  },
  {
    path: '/rides',
    namespace: 'rides',
    icon: ReceiptText,
    Page: lazy(() => import('./pages/RidesPage')),
  },
  { path: '/support', namespace: 'support', icon: MessageSquareText, Page: SupportPage },
  { path: '/fleet', namespace: 'fleet', icon: Bus, Page: lazy(() => import('./pages/FleetPage')) },
  {
    path: '/customers',
    namespace: 'customers',
    icon: Users,
    Page: lazy(() => import('./pages/CustomersPage')),
  },
  {
    path: '/memberships',
    namespace: 'memberships',
    icon: IdCard,
    Page: lazy(() => import('./pages/MembershipsPage')),
  },
  {
    path: '/payments',
    namespace: 'payments',
    icon: Banknote,
    Page: lazy(() => import('./pages/PaymentsPage')),
  },
  {
    path: '/meeting-points',
    namespace: 'meetingPoints',
    icon: MapPin,
    Page: lazy(() => import('./pages/MeetingPointsPage')),
  },
  {
    path: '/destinations',
    namespace: 'destinations',
    icon: Plane,
    Page: lazy(() => import('./pages/DestinationsPage')),
  },
  {
    path: '/calendar',
    namespace: 'calendar',
    icon: CalendarDays,
    Page: lazy(() => import('./pages/CalendarPage')),
  },
  {
    path: '/prices',
    namespace: 'prices',
    icon: Tag,
    Page: lazy(() => import('./pages/PricesPage')),
  },
  {
    path: '/area-data',
    namespace: 'areaData',
    icon: FileUp,
    Page: lazy(() => import('./pages/AreaDataPage')),
  },
  {
    path: '/staff',
    namespace: 'staff',
    icon: UserCog,
    Page: lazy(() => import('./pages/StaffPage')),
  },
  {
    path: '/audit',
    namespace: 'audit',
    icon: ScrollText,
    Page: lazy(() => import('./pages/AuditPage')),
  },
];

export const DETAIL_ROUTES = [
  { path: '/rides/:rideId', Page: lazy(() => import('./pages/RideDetailPage')) },
  { path: '/customers/:customerId', Page: lazy(() => import('./pages/CustomerDetailPage')) },
  { path: '/support/:userId', Page: SupportPage },
];
