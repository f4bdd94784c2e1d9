const ChatsScreen = () => null;

export default ChatsScreen;
