import {useTranslation} from 'react-i18next';
import OrgAppBar from '../../../components/OrgAppBar';
import Text from '../../../components/Text';

/** `stepNumber` is given while an activity is being created. */
const BuilderHeader = ({stepNumber, children, ...appBarProps}) => {
  const {t} = useTranslation();
  return (
    <OrgAppBar {...appBarProps}>
      {Boolean(stepNumber) && (
        <Text variant="labelMedium" color="onSurfaceVariant">
          {t('activities.step', {stepNumber})}
        </Text>
      )}
      {children}
    </OrgAppBar>
  );
};

export default BuilderHeader;
