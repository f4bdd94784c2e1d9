import {useEffect, useState} from 'react';
import {APP_VERSION} from '../config/version';
import {isVersionOlder} from '../domain/version';
import {useClient} from '../hooks/useClient';
import {runInBackground} from '../services/concurrency';

/** Returns the server's `AppRequirements` once it says that this version is too old, and null otherwise. */
export const useRequiredUpdate = () => {
  const {api, realtime} = useClient();
  const [requiredUpdate, setRequiredUpdate] = useState(null);

  useEffect(() => {
    const checkVersion = async () => {
      const requirements = await api.getAppRequirements();
      setRequiredUpdate(
        isVersionOlder(APP_VERSION, requirements.minimumVersion)
          ? requirements
          : null,
      );
    };
    runInBackground(checkVersion());
    return realtime.subscribe('open', () => runInBackground(checkVersion()));
  }, [api, realtime]);

  return requiredUpdate;
};
