import {useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {DARK_THEME, LIGHT_THEME} from '../constants/theme';
import Icon from './Icon';

const PAPER_SETTINGS = {icon: props => <Icon {...props} />};

const AppThemeProvider = ({children}) => (
  <PaperProvider
    theme={useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME}
    settings={PAPER_SETTINGS}>
    {children}
  </PaperProvider>
);

export default AppThemeProvider;
