import {registerRootComponent} from 'expo';
import App from '../App';
import {initializeI18n} from './i18n';
import {createClient} from './stores/client';

/** Starts the app with the adapters that an entry point provides. */
export const registerApp = ({apiUrl, adapters, stackOptions}) => {
  initializeI18n(adapters.locale.getLanguageTag());
  const client = createClient({apiUrl, adapters});
  registerRootComponent(() => (
    <App client={client} stackOptions={stackOptions} />
  ));
};
