import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';

/** Takes the props of `ListRow`. */
const EmptySection = props => (
  <ListGroup>
    <ListRow {...props} />
  </ListGroup>
);

export default EmptySection;
