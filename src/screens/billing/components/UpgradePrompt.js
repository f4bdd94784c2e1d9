const UpgradePrompt = () => null;

export default UpgradePrompt;
