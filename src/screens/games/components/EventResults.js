const EventResults = () => null;

export default EventResults;
