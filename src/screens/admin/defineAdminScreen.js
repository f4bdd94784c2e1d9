import AdminGuard from './components/AdminGuard';

/** Returns the `Stack.Screen` props of a screen for admins. A `layout` prop would replace the navigator's own. */
export const defineAdminScreen = Component => {
  const AdminScreen = props => (
    <AdminGuard>
      <Component {...props} />
    </AdminGuard>
  );
  return {component: AdminScreen};
};
