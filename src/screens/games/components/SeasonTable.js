const SeasonTable = () => null;

export default SeasonTable;
