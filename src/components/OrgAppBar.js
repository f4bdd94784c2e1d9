import AppBar from './AppBar';
import OrgStatusBanner from './OrgStatusBanner';

/** An `AppBar` above the organisation's status banner. */
const OrgAppBar = appBarProps => (
  <>
    <AppBar {...appBarProps} />
    <OrgStatusBanner />
  </>
);

export default OrgAppBar;
