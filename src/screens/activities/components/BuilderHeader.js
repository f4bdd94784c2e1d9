import {useTranslation} from 'react-i18next';
import AppBar from '../../../components/AppBar';
import OrgStatusBanner from '../../../components/OrgStatusBanner';
import Text from '../../../components/Text';

/** An `AppBar` under the status banners. `stepNumber` is given while an activity is being created. */
const BuilderHeader = ({stepNumber, children, ...appBarProps}) => {
  const {t} = useTranslation();
  return (
    <>
      <OrgStatusBanner />
      <AppBar {...appBarProps}>
        {Boolean(stepNumber) && (
          <Text variant="labelMedium" color="onSurfaceVariant">
            {t('activities.step', {stepNumber})}
          </Text>
        )}
        {children}
      </AppBar>
    </>
  );
};

export default BuilderHeader;
