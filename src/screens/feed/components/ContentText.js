import {useNavigation} from '@react-navigation/native';
import LinkedText from '../../../components/LinkedText';

/** The body of a post or a comment. A poll's body is its question. */
const ContentText = ({record, ...props}) => {
  const navigation = useNavigation();
  const {kind, body, mentions} = record.data;
  return (
    body !== '' && (
      <LinkedText
        variant={kind === 'poll' ? 'titleMedium' : 'bodyMedium'}
        mentions={mentions}
        onPressMention={userId =>
          navigation.navigate('MemberProfile', {userId})
        }
        {...props}>
        {body}
      </LinkedText>
    )
  );
};

export default ContentText;
