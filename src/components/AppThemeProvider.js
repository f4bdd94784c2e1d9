import {useEffect} from 'react';
import {useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {DARK_THEME, LIGHT_THEME} from '../constants/theme';
import {useAdapters} from '../hooks/useClient';
import {usePreference} from '../hooks/usePreference';
import Icon from './Icon';

const PAPER_SETTINGS = {icon: props => <Icon {...props} />};

const AppThemeProvider = ({children}) => {
  const adapters = useAdapters();
  const appearance = usePreference('appearance');
  const systemScheme = useColorScheme();
  const scheme = appearance === 'automatic' ? systemScheme : appearance;

  useEffect(() => {
    adapters.appearance.setAppearance(appearance);
  }, [adapters, appearance]);

  return (
    <PaperProvider
      theme={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}
      settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
};

export default AppThemeProvider;
