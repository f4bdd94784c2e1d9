import Illustration from '../../../components/Illustration';
import {selectCoverName} from '../../../domain/events/details';

// Patterns that are too fine to show whole in a thumbnail.
const THUMBNAIL_CROPS = {
  tiles: {viewBox: '0 0 130 130'},
  confetti: {viewBox: '20 40 150 150'},
};

const EventCover = ({eventId, isThumbnail = false, ...props}) => {
  const coverName = selectCoverName(eventId);
  return (
    <Illustration
      name={`cover-${coverName}`}
      {...(isThumbnail && THUMBNAIL_CROPS[coverName])}
      {...props}
    />
  );
};

export default EventCover;
