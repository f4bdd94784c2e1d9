import AdminGuard from './components/AdminGuard';

const renderGuard = ({children}) => <AdminGuard>{children}</AdminGuard>;

/** Returns the `Stack.Screen` props of a screen for admins. */
export const defineAdminScreen = component => ({
  component,
  layout: renderGuard,
});
