import ListRow from './ListRow';
import Spinner from './Spinner';

/** A row that runs an action instead of opening a screen. */
const CommandRow = ({isRunning = false, ...rowProps}) => (
  <ListRow
    {...rowProps}
    aria-label={rowProps.title}
    aria-busy={isRunning}
    hasChevron={false}
    trailing={isRunning && <Spinner />}
  />
);

export default CommandRow;
