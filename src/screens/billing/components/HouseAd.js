const HouseAd = () => null;

export default HouseAd;
