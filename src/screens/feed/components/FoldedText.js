import {useRecyclingState} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../constants/theme';
import {shouldFoldText} from '../../../domain/posts';
import ContentText from './ContentText';
import TextAction from './TextAction';

const FOLDED_LINE_COUNT = 5;

const FoldedText = ({record, ...props}) => {
  const {t} = useTranslation();
  const [isFolded, setIsFolded] = useRecyclingState(true, [record.id]);

  if (!shouldFoldText(record.data.body)) {
    return <ContentText record={record} {...props} />;
  }
  return (
    <View style={styles.text}>
      <ContentText
        record={record}
        numberOfLines={isFolded ? FOLDED_LINE_COUNT : undefined}
        {...props}
      />
      <TextAction
        label={t(isFolded ? 'feed.showMore' : 'feed.showLess')}
        onPress={() => setIsFolded(!isFolded)}
      />
    </View>
  );
};

const styles = StyleSheet.create({text: {gap: SPACING.xs}});

export default FoldedText;
