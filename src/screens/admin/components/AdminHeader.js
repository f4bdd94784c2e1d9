import AppBar from '../../../components/AppBar';
import OrgStatusBanner from '../../../components/OrgStatusBanner';

const AdminHeader = appBarProps => (
  <>
    <AppBar {...appBarProps} />
    <OrgStatusBanner />
  </>
);

export default AdminHeader;
