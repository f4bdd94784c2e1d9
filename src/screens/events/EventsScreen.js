const EventsScreen = () => null;

export default EventsScreen;
