const JoinGameBanner = () => null;

export default JoinGameBanner;
