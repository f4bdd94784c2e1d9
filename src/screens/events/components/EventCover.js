import Illustration from '../../../components/Illustration';

// Patterns that are too fine to show whole in a thumbnail.
const THUMBNAIL_CROPS = {
  tiles: {viewBox: '0 0 130 130'},
  confetti: {viewBox: '20 40 150 150'},
};

const EventCover = ({name, isThumbnail = false, ...props}) => (
  <Illustration
    name={`cover-${name}`}
    {...(isThumbnail && THUMBNAIL_CROPS[name])}
    {...props}
  />
);

export default EventCover;
