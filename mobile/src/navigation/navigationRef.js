import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigation from outside a screen, after a link or a notification. */
export const navigationRef = createNavigationContainerRef();
