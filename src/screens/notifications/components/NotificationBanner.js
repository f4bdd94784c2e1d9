const NotificationBanner = () => null;

export default NotificationBanner;
