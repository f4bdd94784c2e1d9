const WorkScreen = () => null;

export default WorkScreen;
