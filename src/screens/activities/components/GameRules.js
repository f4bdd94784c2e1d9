import {useTranslation} from 'react-i18next';
import FeatureRow from '../../../components/FeatureRow';
import SectionHeader from '../../../components/SectionHeader';

const GameRules = ({template}) => {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('activities.rules.title')} />
      <FeatureRow
        icon="lightbulb-on-outline"
        tone="yellow"
        title={t(`activities.templates.${template}.goal`)}
        body={t(`activities.templates.${template}.description`)}
      />
      <FeatureRow
        icon="account-group-outline"
        tone="blue"
        title={t('activities.rules.teamsTitle')}
        body={t('activities.rules.teamsBody')}
      />
      <FeatureRow
        icon="lightning-bolt-outline"
        tone="teal"
        title={t('activities.rules.speedTitle')}
        body={t('activities.rules.speedBody')}
      />
    </>
  );
};

export default GameRules;
