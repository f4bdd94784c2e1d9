import Illustration from '../../../components/Illustration';
import {selectCoverName} from '../../../domain/events/details';

const EventCover = ({eventId, ...props}) => (
  <Illustration name={`cover-${selectCoverName(eventId)}`} {...props} />
);

export default EventCover;
