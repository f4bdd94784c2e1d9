const AccountActions = () => null;

export default AccountActions;
