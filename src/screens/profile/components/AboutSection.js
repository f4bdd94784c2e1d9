import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';

const ICON_BY_DOCUMENT_NAME = {
  terms: 'file-document-outline',
  privacy: 'shield-lock-outline',
  credits: 'heart-outline',
};

const AboutSection = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ListGroup>
      {Object.entries(ICON_BY_DOCUMENT_NAME).map(([documentName, icon]) => (
        <ListRow
          key={documentName}
          tone="teal"
          icon={icon}
          title={t(`legal.${documentName}.title`)}
          onPress={() => navigation.navigate('Document', {documentName})}
        />
      ))}
    </ListGroup>
  );
};

export default AboutSection;
