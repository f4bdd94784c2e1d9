const POLL_INTERVAL_MS = 300;

/** A popup stands in for the system browser. */
export const authBrowser = {
  redirectUri: `${window.location.origin}/auth.html`,
  openAuthorization: url =>
    new Promise(resolve => {
      const popup = window.open(url, '_blank', 'popup,width=480,height=720');
      const finishFlow = redirectUrl => {
        clearInterval(timer);
        window.removeEventListener('message', handleMessage);
        popup?.close();
        resolve(redirectUrl);
      };
      const handleMessage = event =>
        event.source === popup &&
        event.data.redirectUrl &&
        finishFlow(event.data.redirectUrl);
      const timer = setInterval(
        () => popup?.closed !== false && finishFlow(null),
        POLL_INTERVAL_MS,
      );
      window.addEventListener('message', handleMessage);
    }),
};
