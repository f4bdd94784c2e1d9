import AppBar from '../../../components/AppBar';
import OrgStatusBanner from '../../../components/OrgStatusBanner';

const WorkAppBar = props => (
  <>
    <AppBar {...props} />
    <OrgStatusBanner />
  </>
);

export default WorkAppBar;
